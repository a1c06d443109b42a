import { DeviceEventEmitter, NativeModules } from 'react-native';
import { createConnectionChannel } from './createConnectionChannel';

/** Android Auto and Automotive OS. The patched media service reads the list files itself. */
export function createAndroidCar(player) {
  const connection = createConnectionChannel();
  DeviceEventEmitter.addListener(
    'carConnectionChanged',
    connection.setConnected,
  );
  NativeModules.CarConnection.startObserving();

  return {
    notifyListsChanged: changedListIds =>
      player.sendCarUpdate({ changedListIds }),
    // The phone shows the same failure, so an undelivered message needs no report.
    showError: errorMessage =>
      player.sendCarUpdate({ errorMessage }).catch(() => {}),
    subscribe: connection.subscribe,
  };
}
