import {
  countNewEpisodes,
  EPISODE_PAGE_SIZE,
  getLatestInProgress,
  listLibraryEpisodes,
  listPodcastEpisodes,
} from '../../src/storage/episodeLists';
import { positions } from '../../src/storage/schema';
import { insertEpisodes, insertPodcast } from '../support/builders';
import { createTestDatabase } from '../support/createTestPlatform';

let database;
let podcast;

beforeEach(async () => {
  database = createTestDatabase();
  podcast = await insertPodcast(database);
});

const getTitles = episodes => episodes.map(episode => episode.title);

const listTitles = async options =>
  getTitles(
    await listPodcastEpisodes(database, { podcastId: podcast.id, ...options }),
  );

const listLibraryTitles = async listName =>
  getTitles(await listLibraryEpisodes(database, { listName }));

const insertPosition = ({ episodeKey }, values) =>
  database.insert(positions).values({ episodeKey, updatedAt: 1, ...values });

describe("a podcast's episodes", () => {
  test('are listed newest first', async () => {
    await insertEpisodes(database, podcast, 2);

    expect(await listTitles()).toEqual(['Episode 1', 'Episode 2']);
  });

  test('can be listed oldest first', async () => {
    await insertEpisodes(database, podcast, 2);

    expect(await listTitles({ isOldestFirst: true })).toEqual([
      'Episode 2',
      'Episode 1',
    ]);
  });

  test('can be limited to unplayed ones', async () => {
    const [played] = await insertEpisodes(database, podcast, 2);
    await insertPosition(played, { played: true });

    expect(await listTitles({ isUnplayedOnly: true })).toEqual(['Episode 2']);
  });

  test('can be searched by title', async () => {
    await insertEpisodes(database, podcast, [
      { title: 'Fog' },
      { title: 'Rain' },
    ]);

    expect(await listTitles({ searchText: 'rain' })).toEqual(['Rain']);
  });

  test('with equal dates each appear on exactly one page', async () => {
    const episodeCount = EPISODE_PAGE_SIZE + 5;
    await insertEpisodes(
      database,
      podcast,
      Array(episodeCount).fill({ publishedAt: 1000 }),
    );

    const firstPage = await listPodcastEpisodes(database, {
      podcastId: podcast.id,
    });
    const titles = [
      ...getTitles(firstPage),
      ...(await listTitles({ cursor: firstPage.at(-1) })),
    ];

    expect(titles).toHaveLength(episodeCount);
    expect(new Set(titles).size).toBe(episodeCount);
  });
});

describe('the New list', () => {
  const createNewEpisode = (title, delayMs) => ({
    title,
    isNew: true,
    publishedAt: podcast.subscribedAt + delayMs,
  });

  test('has only episodes published after subscribing, latest first', async () => {
    await insertEpisodes(database, podcast, [
      createNewEpisode('Earlier', 1),
      createNewEpisode('Later', 2),
      { title: 'Back catalogue' },
    ]);

    expect(await listLibraryTitles('new')).toEqual(['Later', 'Earlier']);
  });

  test('does not count a played episode', async () => {
    const [played] = await insertEpisodes(database, podcast, [
      createNewEpisode('Played', 1),
      createNewEpisode('Unplayed', 2),
    ]);
    await insertPosition(played, { played: true });

    expect(await countNewEpisodes(database, 100)).toBe(1);
  });
});

test('the In progress list has only started, unfinished episodes', async () => {
  const [started, finished] = await insertEpisodes(database, podcast, 3);
  await insertPosition(started, { positionSec: 60 });
  await insertPosition(finished, { positionSec: 1800, played: true });

  expect(await listLibraryTitles('inProgress')).toEqual(['Episode 1']);
});

test('the history lists what this device played, latest first', async () => {
  const [first, second, remote] = await insertEpisodes(database, podcast, 3);
  await insertPosition(first, { listenedAt: 1 });
  await insertPosition(second, { listenedAt: 2 });
  await insertPosition(remote, { positionSec: 60, isRemote: true });

  expect(await listLibraryTitles('history')).toEqual([
    'Episode 2',
    'Episode 1',
  ]);
});

test('the latest episode in progress can come from another device', async () => {
  const [local, remote] = await insertEpisodes(database, podcast, 2);
  await insertPosition(local, { positionSec: 60, updatedAt: 1 });
  await insertPosition(remote, {
    positionSec: 60,
    updatedAt: 2,
    isRemote: true,
  });

  expect(await getLatestInProgress(database)).toMatchObject({
    id: remote.id,
    isRemotePosition: true,
  });
});
