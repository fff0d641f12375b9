import type { ReactNode } from 'react';

import type { Camera } from '@/platform/camera/camera';

function QrCodeView(): ReactNode {
  return <div style={{ flex: 1, background: 'radial-gradient(circle at 42% 38%, #6B7686, #2B313B 55%, #14161B)' }} />;
}

/** Shows a blurred picture and scans nothing. The URL parameter `camera=refused` refuses the permission. */
export function createSimulatedCamera(): Camera {
  const isGranted = new URLSearchParams(location.search).get('camera') !== 'refused';
  return {
    hasPermission: async () => isGranted,
    requestPermission: async () => isGranted,
    openSettings: async () => location.assign(location.pathname),
    QrCodeView,
  };
}
