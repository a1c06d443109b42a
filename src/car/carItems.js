import { format } from 'date-fns/format';
import { formatTimeLeft, joinDetails } from '../utils/format';

export const PODCAST_LIST_PREFIX = 'podcast-';
const EPISODE_ITEM_PREFIX = 'episode-';

/** Returns NaN for a `mediaId` that names no episode. */
export const parseEpisodeId = mediaId =>
  Number(mediaId.replace(EPISODE_ITEM_PREFIX, ''));

export const createListItem = (id, { title, author, artworkPath }) => ({
  id,
  title,
  subtitle: author ?? '',
  artworkPath: artworkPath ?? null,
  kind: 'list',
});

function getPlayedState({ played, positionSec }) {
  if (played) {
    return 'played';
  }
  return positionSec > 0 ? 'inProgress' : 'unplayed';
}

/** Whole percents, so that a few seconds of listening do not change the list. */
function getProgress({ played, positionSec, durationSec }) {
  if (played) {
    return 1;
  }
  const ratio = durationSec ? Math.min(1, positionSec / durationSec) : 0;
  return Math.round(ratio * 100) / 100;
}

/** CarPlay shows no played mark or progress bar, so the subtitle states both. */
const describeProgress = episode =>
  episode.played ? 'Played' : formatTimeLeft(episode);

const createEpisodeItem = (episode, subtitle) => ({
  id: `${EPISODE_ITEM_PREFIX}${episode.id}`,
  title: episode.title,
  subtitle,
  artworkPath: episode.artworkPath,
  kind: 'episode',
  playedState: getPlayedState(episode),
  progress: getProgress(episode),
  isDownloaded: episode.downloadState === 'done',
});

/** The date is absolute, because the file outlives "Today". */
export const createDatedItem = episode =>
  createEpisodeItem(
    episode,
    joinDetails(
      format(episode.publishedAt, 'd MMM yyyy'),
      describeProgress(episode),
    ),
  );

/** For lists that mix podcasts. The state comes first, since cars cut long lines. */
export function createTabItem(episode, { isConnected, isLoaded }) {
  const isPlayable = isConnected || episode.downloadState === 'done';
  return createEpisodeItem(
    episode,
    joinDetails(
      isLoaded && 'Current',
      isPlayable ? describeProgress(episode) : 'Needs a connection',
      episode.podcastTitle,
    ),
  );
}
