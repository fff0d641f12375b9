import type { ComponentType } from 'react';

export interface QrCodeViewProps {
  /** Called repeatedly while a code is in view. */
  onScan: (text: string) => void;
  /** Called when the camera cannot start, as on a device that has none. */
  onError: () => void;
}

export interface Camera {
  hasPermission(): Promise<boolean>;
  /** Shows the system's prompt if it may still be shown. Resolves to whether the permission is granted. */
  requestPermission(): Promise<boolean>;
  /** Opens the system settings in which a refused permission can be granted. */
  openSettings(): Promise<void>;
  /** The camera's live picture. It fills its parent. */
  QrCodeView: ComponentType<QrCodeViewProps>;
}
