import { invariant } from 'es-toolkit/util/invariant';
import { useEffect } from 'react';

import type { Camera, QrCodeViewProps } from '@/platform/camera/camera';

export interface FakeCamera extends Camera {
  /** Reports `text` as a QR code in view. */
  scanCode(text: string): void;
}

export function createFakeCamera({ isGranted = true } = {}): FakeCamera {
  const scanListeners = new Set<QrCodeViewProps['onScan']>();

  function QrCodeView({ onScan }: QrCodeViewProps) {
    useEffect(() => {
      scanListeners.add(onScan);
      return () => void scanListeners.delete(onScan);
    }, [onScan]);
    return null;
  }

  return {
    hasPermission: async () => isGranted,
    requestPermission: async () => isGranted,
    openSettings: () => Promise.resolve(),
    QrCodeView,
    scanCode(text) {
      invariant(scanListeners.size > 0, 'QrCodeView is not mounted');
      scanListeners.forEach((listener) => listener(text));
    },
  };
}
