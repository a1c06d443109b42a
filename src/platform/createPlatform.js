import { Platform } from 'react-native';
import { CachedImage } from './CachedImage';
import { createAndroidCar } from './car/createAndroidCar';
import { createDatabaseDriver } from './createDatabaseDriver';
import { createLinks } from './createLinks';
import { createNetwork } from './createNetwork';
import { createNotifications } from './createNotifications';
import { documents } from './documents';
import { files } from './files/files';
import { http } from './http';
import { keystore } from './keystore';
import { lifecycle } from './lifecycle';
import { createPlayer } from './player/createPlayer';
import { share } from './share';

function createCar(player) {
  if (Platform.OS === 'ios') {
    // The CarPlay library has no Android module, so only iOS may load it.
    return require('./car/createCarPlay').createCarPlay(player);
  }
  return createAndroidCar(player);
}

/** Creates the phone's adapters. Call it once, since it registers native tasks. */
export function createPlatform() {
  const player = createPlayer();
  return {
    car: createCar(player),
    database: createDatabaseDriver(),
    documents,
    files,
    getTime: Date.now,
    http,
    Image: CachedImage,
    keystore,
    lifecycle,
    links: createLinks(),
    network: createNetwork(),
    notifications: createNotifications(),
    player,
    share,
  };
}
