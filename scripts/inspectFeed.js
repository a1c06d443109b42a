import { createFeedError } from '../src/feeds/feedErrors';
import { readEntries } from '../src/feeds/readEntries';
import { readFeed } from '../src/feeds/readFeed';
import { createTimeSlicer } from '../src/utils/createTimeSlicer';
import { inspectFile } from './inspectFile';

const describeEpisode = ({ episode }) => ({
  guid: episode.guid,
  title: episode.title,
  audioUrl: episode.audioUrl,
  publishedAt:
    episode.publishedAt === null
      ? null
      : new Date(episode.publishedAt).toISOString(),
  durationSec: episode.durationSec,
});

inspectFile('feed:inspect', async ({ bytes, url }) => {
  const slicer = createTimeSlicer();
  const feed = await readFeed({ bytes, url }, slicer);
  const entries = await readEntries(feed, new Map(), slicer);
  if (entries.length === 0) {
    throw createFeedError('empty');
  }
  return { title: feed.channel.title, episodes: entries.map(describeEpisode) };
});
