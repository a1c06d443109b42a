import { waitUntil } from '../support/waitUntil';
import { installNativeModules } from './support/installNativeModules';

const createListItem = (id, title) => ({ id, title, kind: 'list' });
const createEpisodeItem = number => ({
  id: `episode-${number}`,
  title: `Episode ${number}`,
  subtitle: '30 min',
  artworkPath: null,
  kind: 'episode',
});

const LISTS = {
  root: [
    createListItem('subscriptions', 'Subscriptions'),
    createListItem('queue', 'Queue'),
    createListItem('downloads', 'Downloads'),
  ],
  subscriptions: [
    {
      ...createListItem('podcast-a1', 'Old Roads'),
      artworkPath: 'artwork/a1.png',
    },
  ],
  queue: [createEpisodeItem(1), createEpisodeItem(2)],
  downloads: [],
  'podcast-a1': [createEpisodeItem(3)],
};

function setUpCar(options) {
  const native = installNativeModules({ os: 'ios', ...options });
  const platform =
    require('../../src/platform/createPlatform').createPlatform();

  async function writeLists(lists) {
    for (const [id, items] of Object.entries(lists)) {
      const list = { title: id, emptyMessage: 'Nothing here', items };
      await platform.files.writeText(`car/${id}.json`, JSON.stringify(list));
    }
    await platform.car.notifyListsChanged(Object.keys(lists));
  }

  return { ...native, platform, writeLists };
}

async function setUpConnectedCar() {
  const context = setUpCar();
  await context.writeLists(LISTS);
  context.carPlay.setConnected(true);
  await waitUntil(context.carPlay.getTabTitles);
  return context;
}

test('connecting shows the root items as tabs', async () => {
  const { carPlay } = await setUpConnectedCar();
  expect(carPlay.getTabTitles()).toEqual([
    'Subscriptions',
    'Queue',
    'Downloads',
  ]);
});

test('a car that connects before the first list exists gets the tabs later', async () => {
  const { carPlay, writeLists } = setUpCar({ isCarPlayConnected: true });
  await writeLists(LISTS);
  expect(carPlay.getStack()).toEqual(['root']);
});

test('a podcast row has local artwork and a disclosure indicator', async () => {
  const { carPlay, platform } = await setUpConnectedCar();
  expect(carPlay.getRows('subscriptions')[0]).toMatchObject({
    image: { uri: platform.files.getUri('artwork/a1.png') },
    showsDisclosureIndicator: true,
  });
});

test('an episode row without artwork has only its text', async () => {
  const { carPlay } = await setUpConnectedCar();
  expect(carPlay.getRows('queue')[0]).toEqual({
    text: 'Episode 1',
    detailText: '30 min',
  });
});

test('an empty list shows its message', async () => {
  const { carPlay } = await setUpConnectedCar();
  expect(carPlay.getTemplate('downloads')).toMatchObject({
    sections: [],
    emptyViewTitleVariants: ['Nothing here'],
  });
});

test('selecting a podcast pushes its episodes', async () => {
  const { carPlay } = await setUpConnectedCar();
  carPlay.selectRow('subscriptions', 0);
  await waitUntil(() => carPlay.getStack().includes('podcast-a1'));
  expect(carPlay.getRows('podcast-a1')[0].text).toBe('Episode 3');
});

test('selecting an episode requests it and shows Now Playing', async () => {
  const { carPlay, platform } = await setUpConnectedCar();
  const listener = jest.fn();
  platform.player.subscribe(listener);
  carPlay.selectRow('queue', 1);
  await waitUntil(() => carPlay.getStack().includes('now-playing'));
  expect(listener.mock.calls).toEqual([
    [{ type: 'remote', command: 'playId', mediaId: 'episode-2' }],
  ]);
});

test('a changed list replaces its rows', async () => {
  const { carPlay, writeLists } = await setUpConnectedCar();
  await writeLists({ queue: [createEpisodeItem(2)] });
  expect(carPlay.getRows('queue').map(row => row.text)).toEqual(['Episode 2']);
});

test("a long list is cut to the car's limit", async () => {
  const { carPlay, writeLists } = await setUpConnectedCar();
  const queue = Array.from({ length: 50 }, (_, n) => createEpisodeItem(n));
  await writeLists({ queue });
  expect(carPlay.getRows('queue')).toHaveLength(carPlay.maximumItemCount);
});

test('reconnecting creates no new template', async () => {
  const { carPlay } = await setUpConnectedCar();
  carPlay.module.createTemplate.mockClear();
  carPlay.setConnected(false);
  carPlay.setConnected(true);
  await waitUntil(carPlay.getTabTitles);
  expect(carPlay.module.createTemplate).not.toHaveBeenCalled();
});

test('a late subscriber gets the connection and then the disconnection', async () => {
  const { carPlay, platform } = await setUpConnectedCar();
  const states = [];
  platform.car.subscribe(({ isConnected }) => states.push(isConnected));
  carPlay.setConnected(false);
  expect(states).toEqual([true, false]);
});

test('an error is presented as an alert', async () => {
  const { carPlay, platform } = await setUpConnectedCar();
  await platform.car.showError('No connection.');
  expect(carPlay.getAlertText()).toBe('No connection.');
});

test("an alert's button dismisses it", async () => {
  const { carPlay, platform } = await setUpConnectedCar();
  await platform.car.showError('No connection.');
  carPlay.pressAlertButton();
  expect(carPlay.getAlertText()).toBeUndefined();
});

test('an error with no car connected presents nothing', async () => {
  const { carPlay, platform } = setUpCar();
  await platform.car.showError('No connection.');
  expect(carPlay.getAlertText()).toBeUndefined();
});
