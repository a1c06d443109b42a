import { desc, eq } from 'drizzle-orm';
import { readEntries } from '../../src/feeds/readEntries';
import { readFeed } from '../../src/feeds/readFeed';
import { getPodcast } from '../../src/storage/podcasts';
import { episodes } from '../../src/storage/schema';
import { createTimeSlicer } from '../../src/utils/createTimeSlicer';
import { createTestApp } from '../support/createTestApp';
import { startFixtureServer } from '../support/startFixtureServer';

export const HOUR_MS = 60 * 60 * 1000;
export const DAY_MS = 24 * HOUR_MS;
export const FEED_PATH = '/feed.xml';

const FIRST_PUBLISHED_AT = Date.UTC(2020, 0, 1);

export const formatDate = time => new Date(time).toUTCString();

/** Returns the XML of item `number`. A null field is left out. */
export function buildItem(number, fields = {}) {
  const {
    guid = `guid-${number}`,
    title = `Episode ${number}`,
    date = formatDate(FIRST_PUBLISHED_AT + number * DAY_MS),
    url = `https://audio.example.com/${number}.mp3`,
    extra = '',
  } = fields;
  return [
    '<item>',
    guid !== null && `<guid>${guid}</guid>`,
    `<title>${title}</title>`,
    date !== null && `<pubDate>${date}</pubDate>`,
    url !== null && `<enclosure url="${url}" type="audio/mpeg"/>`,
    extra,
    '</item>',
  ]
    .filter(Boolean)
    .join('\n');
}

/** Returns items `count` down to 1. */
export const buildItems = count =>
  Array.from({ length: count }, (_, index) => buildItem(count - index));

export const buildFeed = (items, channelXml = '') =>
  `<?xml version="1.0" encoding="UTF-8"?>
<rss version="2.0">
<channel>
<title>Night Walks</title>${channelXml}
${items.join('\n')}
</channel>
</rss>`;

/** Runs the decoder and the parser on text or bytes. */
export async function parseFeed(content, contentType) {
  const slicer = createTimeSlicer();
  const feed = await readFeed(
    {
      bytes: Buffer.from(content),
      contentType,
      url: 'https://example.com/shows/feed.xml',
    },
    slicer,
  );
  const entries = await readEntries(feed, new Map(), slicer);
  return {
    ...feed.channel,
    episodes: entries.map(({ sourceId, episode }) => ({
      sourceId,
      ...episode,
    })),
  };
}

export async function parseEpisode(fields) {
  const feed = await parseFeed(buildFeed([buildItem(1, fields)]));
  return feed.episodes[0];
}

export const listEpisodes = (app, podcastId) =>
  app.database
    .select()
    .from(episodes)
    .where(eq(episodes.podcastId, podcastId))
    .orderBy(desc(episodes.publishedAt), episodes.id);

/** Returns an app with one podcast that is added, but not loaded or subscribed. */
export async function addPodcast(route, appOptions) {
  const server = await startFixtureServer({ [FEED_PATH]: route });
  const app = await createTestApp(appOptions);
  const podcastId = await app.feeds.addFeed(server.getUrl(FEED_PATH));
  const refresh = () => app.feeds.refreshPodcast(podcastId);
  const respondWith = nextRoute => {
    server.setRoute(FEED_PATH, nextRoute);
    return refresh();
  };
  return {
    app,
    server,
    podcastId,
    refresh,
    respondWith,
    publish: (items, channelXml) =>
      respondWith({ body: buildFeed(items, channelXml) }),
    readPodcast: () => getPodcast(app.database, podcastId),
    readEpisodes: () => listEpisodes(app, podcastId),
    readTitles: async () =>
      (await listEpisodes(app, podcastId)).map(episode => episode.title),
  };
}

/** Returns an app that is subscribed to a loaded feed of `items`. */
export async function subscribeToFeed(items, channelXml) {
  const fixture = await addPodcast({
    body: buildFeed(items, channelXml),
    headers: { ETag: '"first"' },
  });
  await fixture.app.library.subscribe(fixture.podcastId);
  await fixture.refresh();
  return fixture;
}
