import { NetInfoStateType, type NetInfoState } from '@react-native-community/netinfo';

import type { Network } from './network-monitor';

/** `isInternetReachable` is ignored, because a LAN without internet access still reaches the user's servers. */
export function mapNetwork(state: NetInfoState): Network {
  if (state.type === NetInfoStateType.none) {
    return { type: 'none' };
  }
  if (state.type === NetInfoStateType.cellular) {
    return { type: 'cellular' };
  }
  // An unreadable SSID is null on iOS and undefined on Android.
  if (state.type === NetInfoStateType.wifi && state.details.ssid) {
    return { type: 'lan', name: state.details.ssid };
  }
  // A VPN over an unreported link and an unknown type count as an unnamed LAN too: online, but never a home network.
  return { type: 'lan', name: null };
}

/**
 * Returns a value that differs between networks. The device's address distinguishes two networks without a readable
 * SSID. The BSSID is left out, because it changes when the device roams inside one network.
 */
export function getNetworkKey(state: NetInfoState): string {
  if (state.type === NetInfoStateType.wifi) {
    return JSON.stringify([state.type, state.details.ssid, state.details.ipAddress]);
  }
  if (state.type === NetInfoStateType.ethernet) {
    return JSON.stringify([state.type, state.details.ipAddress]);
  }
  return state.type;
}
