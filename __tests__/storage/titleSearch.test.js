import { searchLibrary } from '../../src/storage/titleSearch';
import { insertEpisodes, insertPodcast } from '../support/builders';
import { createTestDatabase } from '../support/createTestPlatform';

const TITLES = [
  'The night the harbour froze',
  'Crème brûlée',
  '日本の歴史',
  'A "quoted" 100% title',
  'AI and you',
];

let database;

beforeEach(async () => {
  database = createTestDatabase();
  const podcast = await insertPodcast(database, {
    title: 'Économie',
    author: 'Radio Nord',
  });
  await insertEpisodes(
    database,
    podcast,
    TITLES.map(title => ({ title })),
  );
});

async function findTitles(kind, searchText) {
  const results = await searchLibrary(database, searchText);
  return results[kind].map(result => result.title);
}

test.each([
  ['HARB', TITLES[0]],
  ['froze night', TITLES[0]],
  ['creme brulee', TITLES[1]],
  ['歴史', TITLES[2]],
  ['"quoted"', TITLES[3]],
  ['100%', TITLES[3]],
  ['ai you', TITLES[4]],
])('%p finds only the episode %p', async (searchText, expectedTitle) => {
  expect(await findTitles('episodes', searchText)).toEqual([expectedTitle]);
});

test.each([
  'harbour OR creme',
  'title:night',
  'NEAR(night',
  "'; --",
  '"',
  '\0',
])('query syntax in %p is ordinary text', async searchText => {
  expect(await findTitles('episodes', searchText)).toEqual([]);
});

test.each(['econ', 'nord'])('%p finds the podcast', async searchText => {
  expect(await findTitles('podcasts', searchText)).toEqual(['Économie']);
});

test('episodes of an unsubscribed podcast are left out', async () => {
  const podcast = await insertPodcast(database, { subscribed: false });
  await insertEpisodes(database, podcast, [{ title: 'Previewed' }]);

  expect(await findTitles('episodes', 'previewed')).toEqual([]);
});
