import type { Network, NetworkMonitor } from '@/platform/network-monitor/network-monitor';

function readNetwork(): Network {
  return navigator.onLine ? { type: 'lan', name: 'Home Wi-Fi' } : { type: 'none' };
}

export const browserNetworkMonitor: NetworkMonitor = {
  getNetwork: () => Promise.resolve(readNetwork()),

  subscribeToNetwork(listener) {
    const notifyListener = (): void => {
      listener(readNetwork());
    };
    window.addEventListener('online', notifyListener);
    window.addEventListener('offline', notifyListener);
    return () => {
      window.removeEventListener('online', notifyListener);
      window.removeEventListener('offline', notifyListener);
    };
  },

  requestNetworkNamePermission: () => Promise.resolve(true),
};
