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
    notifyListsChanged: player.notifyListsChanged,
    subscribe: connection.subscribe,
  };
}
