import {
  addNetworkStateListener,
  getIpAddressAsync,
  getNetworkStateAsync,
  type NetworkState,
  NetworkStateType,
} from 'expo-network';
import pLimit from 'p-limit';
import { AppState, Platform } from 'react-native';
import type { NetworkMonitor } from './AppServices';

const NO_ADDRESS = '0.0.0.0';

async function hasLink({ type }: NetworkState): Promise<boolean> {
  if (type !== NetworkStateType.NONE) return true;
  // iOS also reports NONE for Wi-Fi or Ethernet without a default route, such as a cable to a management port.
  return Platform.OS === 'ios' && (await getIpAddressAsync()) !== NO_ADDRESS;
}

export const phoneNetworkMonitor: NetworkMonitor = {
  addLinkListener(listener) {
    const runInOrder = pLimit(1);

    function reportLinkState(reportedState?: NetworkState): void {
      void runInOrder(async () => listener(await hasLink(reportedState ?? (await getNetworkStateAsync()))));
    }

    reportLinkState();
    const subscriptions = [
      addNetworkStateListener(reportLinkState),
      // A suspended app misses events, and an address that is set in Settings causes none.
      AppState.addEventListener('change', (appState) => appState === 'active' && reportLinkState()),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};
