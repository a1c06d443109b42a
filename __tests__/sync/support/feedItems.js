/** Completes `fields` with the columns that a feed refresh always provides. */
export const createFeedItem = fields => ({
  title: 'Episode',
  publishedAt: 0,
  audioUrl: 'https://example.com/audio.mp3',
  notes: '',
  isNew: false,
  isAutoDownloadPending: false,
  isAutoQueuePending: false,
  ...fields,
});
