import NetInfo from '@react-native-community/netinfo';

const LOCAL_NETWORK_TYPES = ['wifi', 'ethernet'];

/** A metered hotspot or a car's modem costs data, so it is not Wi-Fi here. */
function toNetworkState({ type, isConnected, details }) {
  return {
    // NetInfo reports null while the state is unknown.
    isConnected: isConnected !== false,
    isWifi:
      LOCAL_NETWORK_TYPES.includes(type) && !details.isConnectionExpensive,
  };
}

export function createNetwork() {
  // By default NetInfo polls a Google server to test reachability.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    getState: async () => toNetworkState(await NetInfo.fetch()),
    subscribe: listener =>
      NetInfo.addEventListener(state => listener(toNetworkState(state))),
  };
}
