export const INITIAL_NETWORK_STATE = { isConnected: true, isWifi: false };

/** Keeps the adapter's latest network state readable without awaiting. */
export function createNetworkMonitor({ platform, events, publishState }) {
  let current = INITIAL_NETWORK_STATE;
  let unsubscribe;

  function update({ isConnected, isWifi }) {
    if (isConnected === current.isConnected && isWifi === current.isWifi) {
      return;
    }
    current = { isConnected, isWifi };
    publishState(current);
    events.emit('networkChanged', current);
  }

  return {
    async start() {
      current = await platform.network.getState();
      publishState(current);
      unsubscribe = platform.network.subscribe(update);
    },
    stop: () => unsubscribe?.(),
    get: () => current,
  };
}
