import { createEventChannel } from '../createEventChannel';

/** Emits only changes: a repeated "disconnected" would pause playback on the phone. */
export function createConnectionChannel() {
  const channel = createEventChannel();
  let wasConnected = false;

  return {
    subscribe: channel.subscribe,

    setConnected(isConnected) {
      if (isConnected !== wasConnected) {
        wasConnected = isConnected;
        channel.emitOrHold({ isConnected });
      }
    },
  };
}
