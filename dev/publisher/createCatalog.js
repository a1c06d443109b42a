import { TRACKER_PREFIX } from '../addresses';
import { hasArtwork } from './artwork';
import { FAULT_LABELS, ODD_FILE_NAME } from './faults';
import { SHOWS } from './shows';

const DAY_MS = 24 * 60 * 60 * 1000;
const NEW_EPISODE_DURATION_SEC = 12 * 60;

export const CREDENTIALS = {
  username: 'supporter',
  password: 'harbour-lights',
};
export const FEED_TOKEN = 'sample-member-token';

function createEpisodes({ slug, episodes, intervalDays = 7 }, latestAt) {
  return episodes.map(([title, durationMin], index) => {
    const id = String(episodes.length - index);
    const publishedAt = latestAt - index * intervalDays * DAY_MS;
    return {
      id,
      guid: `${slug}-${id}`,
      title,
      durationSec: durationMin * 60,
      publishedAt,
    };
  });
}

/** The newest episodes are dated from today back, one day apart by show. */
function createShow(definition, showIndex, publisherUrl) {
  const todayAt = Math.floor(Date.now() / DAY_MS) * DAY_MS;
  const ageDays = showIndex % (definition.intervalDays ?? 7);
  const baseUrl = `${publisherUrl}/shows/${definition.slug}`;
  const query = definition.access === 'token' ? `?token=${FEED_TOKEN}` : '';
  return {
    ...definition,
    baseUrl,
    feedUrl: `${baseUrl}/feed.xml${query}`,
    movedFeedUrl: `${baseUrl}/moved.xml${query}`,
    artworkUrl: hasArtwork(definition.slug) ? `${baseUrl}/cover.png` : null,
    episodes: createEpisodes(definition, todayAt - ageDays * DAY_MS),
    faults: [],
    modifiedAt: Date.now(),
  };
}

export function getAudioUrl(show, episode) {
  const fileName = show.faults.includes('audioOddUrl')
    ? ODD_FILE_NAME
    : 'audio.wav';
  const url = `${show.baseUrl}/episodes/${episode.id}/${fileName}`;
  return show.hasTrackingRedirect
    ? url.replace('http://', TRACKER_PREFIX)
    : url;
}

/** The publisher's mutable state: each show's episodes and active faults. */
export function createCatalog(publisherUrl) {
  const shows = SHOWS.map((definition, index) =>
    createShow(definition, index, publisherUrl),
  );

  const findShow = slug => shows.find(show => show.slug === slug);

  function getShow(slug) {
    const show = findShow(slug);
    if (!show) {
      throw new Error(`No sample show has the slug "${slug}"`);
    }
    return show;
  }

  function updateShow(show, changes) {
    // Last-Modified has a resolution of one second.
    const modifiedAt = Math.max(Date.now(), show.modifiedAt + 1000);
    Object.assign(show, changes, { modifiedAt });
  }

  function publishEpisode(slug, { title, durationSec, publishedAt } = {}) {
    const show = getShow(slug);
    const episodeNumber = show.episodes.length + 1;
    const id = `${episodeNumber}-${Date.now()}`;
    const episode = {
      id,
      guid: `${slug}-${id}`,
      title: title ?? `Bonus episode ${episodeNumber}`,
      durationSec: durationSec ?? NEW_EPISODE_DURATION_SEC,
      // Rounding up keeps pubDate later than a subscription made in this second.
      publishedAt: publishedAt ?? Math.ceil(Date.now() / 1000) * 1000,
    };
    updateShow(show, { episodes: [episode, ...show.episodes] });
    return episode;
  }

  function setFaults(slug, faults) {
    const unknownFault = faults.find(name => !(name in FAULT_LABELS));
    if (unknownFault) {
      throw new Error(`Unknown fault "${unknownFault}"`);
    }
    updateShow(getShow(slug), { faults });
  }

  return {
    listShows: () => shows,
    findShow,
    getShow,
    publishEpisode,
    setFaults,
  };
}
