import { eq } from 'drizzle-orm';
import { listSubscribedPodcasts } from '../../src/storage/podcastLists';
import { episodes, positions } from '../../src/storage/schema';
import { createEpisodeKey } from '../../src/utils/keys';
import { insertEpisodes, insertPodcast } from '../support/builders';
import { createTestDatabase } from '../support/createTestPlatform';

let database;

beforeEach(() => {
  database = createTestDatabase();
});

test.each([
  ['title', ['alpha', 'Beta', 'Gamma']],
  ['latestEpisode', ['Gamma', 'alpha', 'Beta']],
  ['subscribedAt', ['Beta', 'Gamma', 'alpha']],
  ['unplayed', ['Beta', 'alpha', 'Gamma']],
])('sorting by %s gives %p', async (sortName, expectedTitles) => {
  const library = [
    { title: 'Beta', subscribedAt: 3, dates: [1, 1, 1] },
    { title: 'Gamma', subscribedAt: 2, dates: [3] },
    { title: 'alpha', subscribedAt: 1, dates: [2, 1] },
  ];
  for (const { dates, ...columns } of library) {
    const podcast = await insertPodcast(database, columns);
    await insertEpisodes(
      database,
      podcast,
      dates.map(publishedAt => ({ publishedAt })),
    );
  }

  const podcasts = await listSubscribedPodcasts(database, sortName);

  expect(podcasts.map(podcast => podcast.title)).toEqual(expectedTitles);
});

describe('the unplayed count', () => {
  let podcast;

  beforeEach(async () => {
    podcast = await insertPodcast(database);
    const episodeKey = createEpisodeKey(podcast.feedKey, 'played');
    await database
      .insert(positions)
      .values({ episodeKey, played: true, updatedAt: 1 });
    await insertEpisodes(database, podcast, [{ sourceId: 'played' }, {}]);
  });

  const readCount = async () =>
    (await listSubscribedPodcasts(database))[0].unplayedCount;
  const isPlayedEpisode = eq(episodes.sourceId, 'played');

  test('omits an episode whose played mark arrived before it', async () => {
    expect(await readCount()).toBe(1);
  });

  test('is unchanged when a played episode is deleted', async () => {
    await database.delete(episodes).where(isPlayedEpisode);

    expect(await readCount()).toBe(1);
  });

  test('follows an episode to a key without a played mark', async () => {
    await database
      .update(episodes)
      .set({ episodeKey: 'other' })
      .where(isPlayedEpisode);

    expect(await readCount()).toBe(2);
  });
});
