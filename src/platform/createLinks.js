import { Linking } from 'react-native';
import { createEventChannel } from './createEventChannel';

export function createLinks() {
  const channel = createEventChannel();
  // iOS sends the launch URL as an event, possibly before a screen subscribes.
  Linking.addEventListener('url', ({ url }) => channel.emitOrHold(url));

  return {
    getInitialUrl: () => Linking.getInitialURL(),
    subscribe: channel.subscribe,
    openUrl: url => Linking.openURL(url),
  };
}
