import NetInfo from '@react-native-community/netinfo';

/** @returns {import('../context/ServicesContext').NetworkMonitor} */
export function createNetworkMonitor(apiUrl) {
  // The default probe on iOS is a HEAD request to a Google host.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health/live`,
    reachabilityMethod: 'GET',
  });
  return {
    // isConnected is null until the platform reports a state.
    subscribe: listener =>
      NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
}
