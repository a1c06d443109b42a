import * as browser from './browser/browserAdapters';
import { createAudioPlayer } from './browser/createAudioPlayer';
import { createImage } from './browser/createImage';
import { createOpfsFiles } from './browser/createOpfsFiles';
import { createRouter } from './browser/createRouter';
import { createWorkerDatabase } from './browser/createWorkerDatabase';
import { disconnectWhenOffline } from './browser/disconnectWhenOffline';
import { createConnection } from './shared/createConnection';
import { createHttpClient } from './shared/createHttpClient';
import * as device from './shared/deviceAdapters';

/** Every platform adapter, for the browser preview. */
export async function createBrowserPlatform({ publisherUrl, initialUrl }) {
  const clock = device.createClock();
  const network = device.createNetwork();
  const { getRequestUrl, fetchUrl } = createRouter(publisherUrl);
  const { fetchResource } = createConnection(network, fetchUrl);
  disconnectWhenOffline(network);

  return {
    database: createWorkerDatabase(),
    getTime: clock.getTime,
    http: createHttpClient(fetchResource),
    player: createAudioPlayer({ network, getRequestUrl, fetchResource }),
    files: {
      ...(await createOpfsFiles(fetchResource)),
      ...device.createDisk(),
    },
    keystore: browser.createKeystore(),
    network,
    lifecycle: device.createLifecycle(),
    notifications: device.createNotifications(),
    share: browser.createShare(),
    documents: browser.createDocuments(),
    links: browser.createLinks(initialUrl),
    car: device.createCar(),
    Image: createImage({ network, getRequestUrl }),

    clock,
  };
}
