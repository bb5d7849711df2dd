import type * as NetInfo from '@react-native-community/netinfo';
import type { NetworkMonitor } from '../types/services/platform';

type ConnectionState = Pick<NetInfo.NetInfoState, 'isConnected'>;

export interface NetInfoLibrary extends Pick<typeof NetInfo, 'configure'> {
  addEventListener(listener: (state: ConnectionState) => void): () => void;
  refresh(): Promise<ConnectionState>;
}

/** An unknown state counts as connected, so that the request itself decides. */
const hasConnection = (state: ConnectionState) => state.isConnected !== false;

export function createNetworkMonitor(netInfo: NetInfoLibrary): NetworkMonitor {
  // By default the library polls a Google server to test internet access.
  netInfo.configure({ reachabilityShouldRun: () => false });

  return {
    // The cached state can be stale after the app was in the background.
    isConnected: async () => hasConnection(await netInfo.refresh()),
    subscribe(listener) {
      // The library also notifies on every refresh and on changes of detail.
      let wasConnected: boolean | undefined;
      return netInfo.addEventListener(state => {
        const isConnected = hasConnection(state);
        if (isConnected !== wasConnected) {
          wasConnected = isConnected;
          listener(isConnected);
        }
      });
    },
  };
}
