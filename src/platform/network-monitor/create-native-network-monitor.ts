import NetInfo from '@react-native-community/netinfo';
import { requestForegroundPermissionsAsync } from 'expo-location';

import { getNetworkKey, mapNetwork } from './net-info-mapping';
import type { NetworkMonitor } from './network-monitor';

export function createNativeNetworkMonitor(): NetworkMonitor {
  // By default NetInfo polls a Google URL to detect internet access.
  NetInfo.configure({ shouldFetchWiFiSSID: true, reachabilityShouldRun: () => false });

  return {
    // `fetch` returns the last event's state, and the system emits no event when one Wi-Fi network replaces another
    // while the app is suspended. `refresh` reads the current state and passes it to the listeners too.
    getNetwork: async () => mapNetwork(await NetInfo.refresh()),

    subscribeToNetwork(listener) {
      let previousKey: string | undefined;
      // NetInfo calls a new listener with the current state, and repeats the state after every refresh.
      return NetInfo.addEventListener((state) => {
        const key = getNetworkKey(state);
        const hasChanged = previousKey !== undefined && key !== previousKey;
        previousKey = key;
        if (hasChanged) {
          listener(mapNetwork(state));
        }
      });
    },

    async requestNetworkNamePermission() {
      const { granted, android, ios } = await requestForegroundPermissionsAsync();
      await NetInfo.refresh();
      // Both platforms hide the SSID from an app that has only the approximate location.
      return granted && android?.accuracy !== 'coarse' && ios?.accuracy !== 'reduced';
    },
  };
}
