import { Mutex } from 'async-mutex';
import {
  AlertTemplate,
  CarPlay,
  NowPlayingTemplate,
  TabBarTemplate,
} from 'react-native-carplay';
import { createCarPlayList, readList } from './createCarPlayList';
import { createConnectionChannel } from './createConnectionChannel';

const createAlert = message =>
  new AlertTemplate({
    titleVariants: [message],
    actions: [{ id: 'dismiss', title: 'OK' }],
    onActionButtonPressed: () => CarPlay.dismissTemplate(),
  });

/** Shows the list files as CarPlay templates, which are reused: their listeners are never removed. */
export function createCarPlay(player) {
  const connection = createConnectionChannel();
  const mutex = new Mutex();
  const listsById = new Map();
  const alertsByMessage = new Map();
  let nowPlaying;
  let tabBar;
  let isRootShown = false;

  /** A failed read keeps the previous rows, and the next change retries it. */
  const runUpdate = callback =>
    mutex
      .runExclusive(() => CarPlay.connected && callback())
      .catch(error => console.warn('CarPlay update failed', error));

  async function loadTemplate(item) {
    if (!listsById.has(item.id)) {
      listsById.set(item.id, createCarPlayList(item, selectItem));
    }
    const { template, reload } = listsById.get(item.id);
    await reload();
    return template;
  }

  function selectItem(item) {
    return runUpdate(async () => {
      if (item.kind === 'list') {
        CarPlay.pushTemplate(await loadTemplate(item));
      } else {
        player.emitRemoteCommand({ command: 'playId', mediaId: item.id });
        CarPlay.pushTemplate(nowPlaying);
      }
    });
  }

  async function showRoot() {
    const { items } = await readList('root');
    if (items.length === 0) {
      return;
    }
    const templates = await Promise.all(items.map(loadTemplate));
    // The native side crashes if Now Playing appears before its template exists.
    nowPlaying ??= new NowPlayingTemplate({ id: 'now-playing' });
    tabBar ??= new TabBarTemplate({ id: 'root', templates });
    CarPlay.setRootTemplate(tabBar, false);
    isRootShown = true;
  }

  async function reloadLists(listIds) {
    for (const listId of listIds) {
      await listsById.get(listId)?.reload();
    }
  }

  function presentAlert(message) {
    if (!alertsByMessage.has(message)) {
      alertsByMessage.set(message, createAlert(message));
    }
    CarPlay.presentTemplate(alertsByMessage.get(message));
  }

  function handleConnect() {
    connection.setConnected(true);
    runUpdate(showRoot);
  }

  CarPlay.registerOnConnect(handleConnect);
  CarPlay.registerOnDisconnect(() => {
    isRootShown = false;
    connection.setConnected(false);
  });
  if (CarPlay.connected) {
    handleConnect();
  }

  return {
    notifyListsChanged: listIds =>
      runUpdate(() => (isRootShown ? reloadLists(listIds) : showRoot())),
    showError: message => runUpdate(() => presentAlert(message)),
    subscribe: connection.subscribe,
  };
}
