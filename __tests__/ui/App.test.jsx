import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { App } from '../../App';
import * as mediaRowModule from '../../src/components/MediaRow';
import * as headerModule from '../../src/screens/library/LibraryHeader';
import { insertEpisodes, insertPodcast } from '../support/builders';
import { createTestApp } from '../support/createTestApp';

const INSETS = { top: 0, right: 0, bottom: 0, left: 0 };
const LAYOUT = { width: 390, height: 844 };
const WAIT_OPTIONS = { timeout: 20000 };

const findButton = name => screen.findByRole('button', { name }, WAIT_OPTIONS);

async function createAppWithPodcast() {
  const app = await createTestApp();
  const podcast = await insertPodcast(app.database, { title: 'Night Walks' });
  const episodes = await insertEpisodes(app.database, podcast, 5);
  return { app, episodes };
}

function renderApp(services) {
  render(
    <SafeAreaInsetsContext value={INSETS}>
      <App services={services} />
    </SafeAreaInsetsContext>,
  );
  const frame = screen.root.find(node => node.props.onLayout);
  fireEvent(frame, 'layout', { nativeEvent: { layout: LAYOUT } });
}

afterEach(() => jest.restoreAllMocks());

test('one minute of playback re-renders no row except the playing one', async () => {
  const renderRow = jest.spyOn(mediaRowModule, 'MediaRow');
  const { app, episodes } = await createAppWithPodcast();
  await app.playback.playEpisode(episodes[0].id);
  renderApp(app);
  fireEvent.press(await findButton(/^Night Walks/));
  await findButton(/^Episode 5/);
  renderRow.mockClear();

  await act(() => app.platform.player.advance(60));
  await act(app.playback.waitUntilIdle);

  const titles = renderRow.mock.calls.map(([props]) => props.title);
  expect(new Set(titles)).toEqual(new Set(['Episode 1']));
});

test('Restart after a rendering error shows the library again', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const renderHeader = jest
    .spyOn(headerModule, 'LibraryHeader')
    .mockImplementation(() => {
      throw new Error('Rendering failed');
    });
  renderApp((await createAppWithPodcast()).app);
  const restartButton = await findButton('Restart');

  renderHeader.mockRestore();
  fireEvent.press(restartButton);

  expect(await findButton(/^Night Walks/)).toBeOnTheScreen();
});

test('a failed start-up names its cause and can be retried', async () => {
  const { app } = await createAppWithPodcast();
  const start = jest
    .fn(app.start)
    .mockRejectedValueOnce(new Error('database or disk is full'));
  renderApp({ ...app, start });
  await screen.findByText(/out of storage/, {}, WAIT_OPTIONS);

  fireEvent.press(await findButton('Try again'));

  expect(await findButton(/^Night Walks/)).toBeOnTheScreen();
});
