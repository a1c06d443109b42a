import { updateEpisode } from '../../src/storage/feedEpisodes';
import {
  createHeldRoute,
  downloadEpisode,
  listFileNames,
  readDownload,
  setUpEpisodes,
  waitForState,
} from './support';

const replaceGuid = ({ app, podcast, episode }) =>
  app.database.transaction(tx =>
    updateEpisode(tx, podcast, episode, { sourceId: 'replaced' }),
  );

test('a download whose guid is replaced while it runs finishes', async () => {
  const route = createHeldRoute();
  const fixture = await setUpEpisodes({ route: route.handle });
  const { app, episode } = fixture;
  await app.downloads.enqueue(episode.id);
  await waitForState(app, episode, 'downloading');

  await replaceGuid(fixture);
  route.release();
  await app.downloads.waitUntilIdle();

  expect(await readDownload(app, episode)).toMatchObject({ state: 'done' });
});

test("an episode that reuses a replaced guid does not overwrite the other's file", async () => {
  const fixture = await setUpEpisodes();
  const { app, episode, addEpisodes } = fixture;
  await downloadEpisode(app, episode);
  await replaceGuid(fixture);
  const [other] = await addEpisodes([{ sourceId: episode.sourceId }]);

  await downloadEpisode(app, other);

  expect(await listFileNames(app)).toHaveLength(2);
});
