import { screen } from '@testing-library/react-native';
import { DownloadsScreen } from '../../src/screens/downloads/DownloadsScreen';
import { requestManualDownload } from '../../src/storage/downloads';
import { insertEpisodes, insertPodcast } from '../support/builders';
import { createTestApp } from '../support/createTestApp';
import {
  findRow,
  renderScreen,
  runAccessibilityAction,
  WAIT_OPTIONS,
} from './renderScreen';

beforeEach(async () => {
  const app = await createTestApp({
    networkState: { isConnected: false, isWifi: false },
  });
  const podcast = await insertPodcast(app.database);
  const [episode] = await insertEpisodes(app.database, podcast, 1);
  await requestManualDownload(app.database, episode.id, Date.now());
  renderScreen(app, <DownloadsScreen />);
});

test('offline, a requested download says that it waits for a connection', async () => {
  expect(await findRow('Episode 1')).toHaveTextContent(
    /Waiting for a connection/,
  );
});

test('the Delete download action on the only row shows the empty state', async () => {
  await runAccessibilityAction('Episode 1', 'Delete download');

  expect(
    await screen.findByText('No downloads yet', {}, WAIT_OPTIONS),
  ).toBeOnTheScreen();
});
