import { readFileSync } from 'node:fs';
import { startPhoneApp } from './startPhoneApp';

/** Like the media service, it reads a file at first use and then only when announced. */
function createAndroidHeadUnit({ emit, fileSystem, modules }) {
  const itemsByListId = new Map();
  const listAndroidOptions = () =>
    modules.TrackPlayer.updateOptions.mock.calls.map(
      ([{ android }]) => android,
    );

  function readItems(listId) {
    const revision = listAndroidOptions().filter(options =>
      options.changedListIds?.includes(listId),
    ).length;
    if (itemsByListId.get(listId)?.revision !== revision) {
      const path = `${fileSystem.appDirectory}/car/${listId}.json`;
      const { items } = JSON.parse(readFileSync(path, 'utf8'));
      itemsByListId.set(listId, { revision, items });
    }
    return itemsByListId.get(listId).items;
  }
  const listTitles = listId => readItems(listId).map(item => item.title);

  return {
    setConnected: isConnected => emit('carConnectionChanged', isConnected),
    listTabTitles: () => listTitles('root'),
    listTitles,
    selectRow(listId, index) {
      const { id, kind } = readItems(listId)[index];
      if (kind === 'episode') {
        emit('remote-play-id', { id });
      }
    },
    getErrorMessage: () =>
      listAndroidOptions().findLast(options => options.errorMessage)
        ?.errorMessage,
  };
}

const createCarPlayHeadUnit = ({ carPlay }) => ({
  setConnected: carPlay.setConnected,
  listTabTitles: carPlay.getTabTitles,
  listTitles: listId => carPlay.getRows(listId).map(row => row.text),
  selectRow: carPlay.selectRow,
  getErrorMessage: carPlay.getAlertText,
});

/** Runs index.js with no screen, and connects Android Auto or CarPlay, as `os` says. */
export async function startCar(options) {
  const app = await startPhoneApp(options);
  const headUnit =
    options.os === 'ios'
      ? createCarPlayHeadUnit(app)
      : createAndroidHeadUnit(app);
  await app.services.car.waitUntilIdle();
  headUnit.setConnected(true);
  return { ...app, headUnit };
}
