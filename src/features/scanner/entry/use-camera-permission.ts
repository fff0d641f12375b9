import { useEffect, useState } from 'react';

import { useRuntime } from '@/connections/runtime-context';

export type CameraPermission = 'pending' | 'granted' | 'refused';

/** Asks once, and reads the permission again when the user returns from the system settings. */
export function useCameraPermission(): CameraPermission {
  const { camera, foregroundMonitor } = useRuntime().platform;
  const [permission, setPermission] = useState<CameraPermission>('pending');

  useEffect(() => {
    async function storePermission(permissionCheck: Promise<boolean>): Promise<void> {
      const isGranted = await permissionCheck.catch(() => false);
      setPermission(isGranted ? 'granted' : 'refused');
    }

    void storePermission(camera.requestPermission());
    return foregroundMonitor.subscribeToForeground((isInForeground) => {
      if (isInForeground) {
        void storePermission(camera.hasPermission());
      }
    });
  }, [camera, foregroundMonitor]);

  return permission;
}
