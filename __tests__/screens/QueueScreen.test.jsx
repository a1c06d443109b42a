import { act, screen, waitFor } from '@testing-library/react-native';
import { QueueScreen } from '../../src/screens/queue/QueueScreen';
import { listQueue, replaceQueue } from '../../src/storage/queueItems';
import { insertEpisodes, insertPodcast } from '../support/builders';
import { createTestApp } from '../support/createTestApp';
import {
  findRow,
  renderScreen,
  runAccessibilityAction,
  WAIT_OPTIONS,
} from './renderScreen';

async function renderQueue(episodeCount) {
  const app = await createTestApp();
  const podcast = await insertPodcast(app.database);
  const episodes = await insertEpisodes(app.database, podcast, episodeCount);
  await replaceQueue(
    app.database,
    episodes.map(episode => episode.id),
  );
  renderScreen(app, <QueueScreen />);
  await findRow('Episode 1');
  return { app, episodes };
}

const toTitles = numbers => numbers.map(number => `Episode ${number}`);

const listShownTitles = () =>
  screen.getAllByText(/^Episode \d+$/).map(text => text.props.children);

async function listActionNames(title) {
  const { accessibilityActions } = (await findRow(title)).props;
  return accessibilityActions.map(action => action.name);
}

// Reanimated warns about the list library's dependency arrays on every row.
beforeAll(() => jest.spyOn(console, 'warn').mockImplementation(() => {}));

test.each([
  ['Move up', [1, 2, 4, 3, 5, 6]],
  ['Move down', [1, 2, 3, 5, 4, 6]],
  ['Move to top', [4, 1, 2, 3, 5, 6]],
  ['Move to bottom', [1, 2, 3, 5, 6, 4]],
  ['Remove from queue', [1, 2, 3, 5, 6]],
])('%s on the fourth row shows and stores %j', async (actionName, numbers) => {
  const { app } = await renderQueue(6);

  await runAccessibilityAction('Episode 4', actionName);

  await waitFor(async () => {
    const stored = await listQueue(app.database);
    expect(stored.map(episode => episode.title)).toEqual(toTitles(numbers));
    expect(listShownTitles()).toEqual(toTitles(numbers));
  }, WAIT_OPTIONS);
});

test('a row that becomes the first no longer offers Move up', async () => {
  const { app, episodes } = await renderQueue(2);

  await act(() => app.queue.move(episodes[0].id, 1));

  await waitFor(async () => {
    expect(await listActionNames('Episode 2')).toEqual([
      'Move down',
      'Remove from queue',
    ]);
  }, WAIT_OPTIONS);
});

test('a move that cannot be stored is reported and reverted', async () => {
  const { app } = await renderQueue(2);
  app.platform.database.failWrites();

  await runAccessibilityAction('Episode 2', 'Move up');

  await waitFor(() => {
    expect(app.notices).toEqual([expect.stringContaining('out of storage')]);
    expect(listShownTitles()).toEqual(toTitles([1, 2]));
  }, WAIT_OPTIONS);
});

test('a queue of 500 shows its total and mounts under 50 rows', async () => {
  await renderQueue(500);

  expect(screen.getByText('500 episodes · 250 h')).toBeOnTheScreen();
  expect(listShownTitles().length).toBeLessThan(50);
});

test('an offline queue says that only downloads play', async () => {
  const { app } = await renderQueue(2);

  await act(async () => app.platform.network.setState({ isConnected: false }));

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
});
