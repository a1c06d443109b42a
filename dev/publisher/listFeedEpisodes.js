const REPUBLISHED_COUNT = 300;
const WEEK_MS = 7 * 24 * 60 * 60 * 1000;

function createRepublishedEpisodes(oldest) {
  return Array.from({ length: REPUBLISHED_COUNT }, (_, index) => ({
    ...oldest,
    id: `archive-${index + 1}`,
    guid: `${oldest.guid}-archive-${index + 1}`,
    title: `From the archive, part ${REPUBLISHED_COUNT - index}`,
    publishedAt: oldest.publishedAt - (index + 1) * WEEK_MS,
  }));
}

const TRANSFORMS_BY_FAULT = {
  droppedItems: episodes => episodes.slice(0, 1),
  republishedItems: episodes => [
    ...createRepublishedEpisodes(episodes.at(-1)),
    ...episodes,
  ],
  changedGuids: episodes =>
    episodes.map(episode => ({ ...episode, guid: `new-host-${episode.guid}` })),
  duplicateItems: episodes => [
    ...episodes,
    { ...episodes[0], id: 'duplicate', durationSec: 600 },
  ],
  unsafeNames: episodes => [
    { ...episodes[0], id: 'unsafe', guid: '../../guid', title: '../../title' },
    ...episodes,
  ],
};

/** Returns the episodes that the show's feed lists under its active faults. */
export const listFeedEpisodes = show =>
  show.faults.reduce(
    (episodes, fault) => TRANSFORMS_BY_FAULT[fault]?.(episodes) ?? episodes,
    show.episodes,
  );
