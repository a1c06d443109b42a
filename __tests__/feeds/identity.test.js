import { getEpisodeDetails } from '../../src/storage/episodeSummaries';
import { writePositions } from '../../src/storage/positions';
import { createEpisodeKey } from '../../src/utils/keys';
import {
  buildFeed,
  buildItem,
  buildItems,
  FEED_PATH,
  subscribeToFeed,
} from './feedFixtures';

const OTHER_URL = 'https://audio.example.com/other.mp3';

const savePosition = (app, { episodeKey }, positionSec) =>
  app.database.transaction(tx =>
    writePositions(tx, [{ episodeKey, positionSec, played: false }], 1),
  );

/** Subscribes to one episode that the listener has played to 10:00. */
async function subscribeAndListen() {
  const fixture = await subscribeToFeed([buildItem(1)]);
  const [episode] = await fixture.readEpisodes();
  await savePosition(fixture.app, episode, 600);
  const readPosition = async (episodeId = episode.id) =>
    (await getEpisodeDetails(fixture.app.database, episodeId)).positionSec;
  return { ...fixture, episode, readPosition };
}

describe('episodes', () => {
  test.each([
    ['enclosure', { title: 'Renamed', date: '01 Jan 2099 00:00 GMT' }],
    ['title and date', { url: OTHER_URL }],
  ])(
    'a new guid with the same %s keeps the episode and its position',
    async (_, fields) => {
      const { podcastId, episode, publish, readEpisodes, readPosition } =
        await subscribeAndListen();
      await publish([buildItem(1, { ...fields, guid: 'replaced' })]);

      expect(await readEpisodes()).toMatchObject([
        {
          id: episode.id,
          episodeKey: createEpisodeKey(podcastId, 'replaced'),
          isNew: false,
        },
      ]);
      expect(await readPosition()).toBe(600);
    },
  );

  test('a position saved under the replaced guid reaches the episode', async () => {
    const { app, episode, publish, readPosition } = await subscribeAndListen();
    await publish([buildItem(1, { guid: 'replaced' })]);
    await savePosition(app, episode, 700);
    expect(await readPosition()).toBe(700);
  });

  test('a replaced guid that returns for other audio has its own position', async () => {
    const { app, publish, readEpisodes, readPosition } =
      await subscribeAndListen();
    const replaced = buildItem(1, { guid: 'replaced' });
    await publish([replaced]);
    await publish([buildItem(2, { guid: 'guid-1' }), replaced]);
    const [returned] = await readEpisodes();
    await savePosition(app, returned, 30);

    expect(await readPosition(returned.id)).toBe(30);
    expect(await readPosition()).toBe(600);
  });

  test('a new guid is not matched to an episode that is still in the feed', async () => {
    const { publish, readEpisodes } = await subscribeAndListen();
    await publish([buildItem(1), buildItem(1, { guid: 'rerun' })]);
    expect(await readEpisodes()).toHaveLength(2);
  });

  test('two new guids that both match one episode match neither', async () => {
    const { publish, readEpisodes } = await subscribeAndListen();
    await publish([buildItem(1, { guid: 'a' }), buildItem(1, { guid: 'b' })]);
    expect(await readEpisodes()).toHaveLength(3);
  });

  test('a later bulletin with the same title and day is another episode', async () => {
    const { publish, readEpisodes } = await subscribeAndListen();
    const date = 'Thu, 02 Jan 2020 01:00:00 GMT';
    await publish([buildItem(2, { title: 'Episode 1', date })]);
    expect(await readEpisodes()).toHaveLength(2);
  });

  test.each([
    ['title and day', { guid: 'other' }],
    ['guid', {}],
  ])(
    'items with the same %s and different audio are two episodes',
    async (_, fields) => {
      const { readEpisodes } = await subscribeToFeed([
        buildItem(1),
        buildItem(1, { ...fields, url: OTHER_URL }),
      ]);
      expect(await readEpisodes()).toHaveLength(2);
    },
  );

  test('items with the same guid and audio are one episode', async () => {
    const { refresh, readTitles } = await subscribeToFeed([
      buildItem(1),
      buildItem(1, { title: 'Repeated' }),
    ]);
    await refresh();
    expect(await readTitles()).toEqual(['Episode 1']);
  });

  test('a guid that gains a second enclosure keeps the first position', async () => {
    const { episode, publish, readEpisodes, readPosition } =
      await subscribeAndListen();
    await publish([buildItem(2, { guid: 'guid-1' }), buildItem(1)]);

    expect(await readEpisodes()).toMatchObject([
      { sourceId: 'guid-1\nhttps://audio.example.com/2.mp3' },
      { sourceId: `guid-1\n${episode.audioUrl}`, id: episode.id },
    ]);
    expect(await readPosition()).toBe(600);
  });
});

describe('feed moves', () => {
  const announceMove = url =>
    `<itunes:new-feed-url>${url}</itunes:new-feed-url>`;

  async function prepareMove(newChannelXml) {
    const fixture = await subscribeAndListen();
    const { server } = fixture;
    const oldUrl = server.getUrl(FEED_PATH);
    server.setRoute('/new.xml', {
      body: buildFeed(buildItems(2), newChannelXml?.(oldUrl)),
    });
    return { ...fixture, oldUrl, newUrl: server.getUrl('/new.xml') };
  }

  test.each([
    ['a full feed', buildItems(1)],
    ['an emptied feed', []],
  ])(
    'new-feed-url in %s moves the podcast with its history',
    async (_, items) => {
      const { podcastId, newUrl, publish, readPodcast, readPosition } =
        await prepareMove();
      await publish(items, announceMove(newUrl));

      expect(await readPodcast()).toMatchObject({
        feedUrl: newUrl,
        feedKey: podcastId,
        episodeCount: 2,
      });
      expect(await readPosition()).toBe(600);
    },
  );

  test('adding the old URL after a move finds the same podcast', async () => {
    const { app, podcastId, oldUrl, newUrl, publish } = await prepareMove();
    await publish(buildItems(1), announceMove(newUrl));
    expect(await app.feeds.addFeed(oldUrl)).toBe(podcastId);
  });

  test('new-feed-url that points to itself causes no second request', async () => {
    const { server, oldUrl, publish } = await prepareMove();
    await publish(buildItems(1), announceMove(`${oldUrl}/`));
    expect(server.requests).toHaveLength(2);
  });

  test('a dead new-feed-url keeps the URL, and no ETag that would end retries', async () => {
    const { server, oldUrl, respondWith, readPodcast } = await prepareMove();
    await respondWith({
      body: buildFeed(buildItems(3), announceMove(server.getUrl('/dead'))),
      headers: { ETag: '"moving"' },
    });
    expect(await readPodcast()).toMatchObject({
      feedUrl: oldUrl,
      episodeCount: 3,
      etag: null,
      refreshErrorCode: null,
    });
  });

  test('two feeds that point to each other cause no move', async () => {
    const { oldUrl, newUrl, publish, readPodcast } =
      await prepareMove(announceMove);
    await publish(buildItems(1), announceMove(newUrl));
    expect((await readPodcast()).feedUrl).toBe(oldUrl);
  });

  test('a redirect alone keeps the URL', async () => {
    const { oldUrl, newUrl, respondWith, readPodcast } = await prepareMove();
    await respondWith({ status: 301, headers: { Location: newUrl } });
    expect((await readPodcast()).feedUrl).toBe(oldUrl);
  });

  test.each([404, 410])(
    'the redirect target is adopted once the old URL answers %i',
    async status => {
      const { newUrl, respondWith, readPodcast } = await prepareMove();
      await respondWith({ status: 301, headers: { Location: newUrl } });
      expect(await respondWith({ status })).toEqual({ errorCode: null });
      expect((await readPodcast()).feedUrl).toBe(newUrl);
    },
  );

  test('replacing the URL keeps the history and clears the failure', async () => {
    const { app, podcastId, newUrl, respondWith, readPodcast, readPosition } =
      await prepareMove();
    await respondWith({ status: 410 });
    await app.feeds.replaceFeedUrl(podcastId, newUrl);

    expect(await readPodcast()).toMatchObject({
      feedUrl: newUrl,
      episodeCount: 2,
      refreshErrorCode: null,
    });
    expect(await readPosition()).toBe(600);
  });

  test('replacing the URL with a dead one changes nothing', async () => {
    const { app, server, podcastId, readPodcast } = await prepareMove();
    const before = await readPodcast();
    await expect(
      app.feeds.replaceFeedUrl(podcastId, server.getUrl('/dead')),
    ).rejects.toMatchObject({ code: 'notFound' });
    expect(await readPodcast()).toEqual(before);
  });
});
