import NetInfo, {
  NetInfoStateType,
  type NetInfoState,
} from '@react-native-community/netinfo';
import type { ConnectivityService } from '../services/ConnectivityService';

// Android also emits for every change of signal strength, which this ignores.
function getNetworkKey(state: NetInfoState): string {
  const ipAddress =
    state.type === NetInfoStateType.wifi ? state.details.ipAddress : null;
  return JSON.stringify([
    state.type,
    state.isConnected !== false,
    state.isInternetReachable !== false,
    ipAddress,
  ]);
}

export function createConnectivityService(apiUrl: string): ConnectivityService {
  // The default probe on iOS goes to a Google server. Configuring discards
  // existing listeners, so it precedes the first subscription.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: 'GET',
  });

  return {
    onChange(handler) {
      let previousKey: string | undefined;
      return NetInfo.addEventListener(state => {
        const key = getNetworkKey(state);
        if (key !== previousKey) {
          previousKey = key;
          handler(state.isConnected !== false);
        }
      });
    },
  };
}
