import { readOpml } from '../src/opml/readOpml';
import { createTimeSlicer } from '../src/utils/createTimeSlicer';
import { inspectFile } from './inspectFile';

inspectFile('opml:inspect', async ({ bytes }) => {
  const { feeds, skippedCount } = await readOpml(bytes, createTimeSlicer());
  return { feedUrls: feeds.map(feed => feed.url), skippedCount };
});
