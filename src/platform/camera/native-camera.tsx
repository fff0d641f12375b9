import { Camera as ExpoCamera, CameraView } from 'expo-camera';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';

import type { Camera, QrCodeViewProps } from './camera';

function QrCodeView({ onScan, onError }: QrCodeViewProps): ReactNode {
  return (
    <CameraView
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onBarcodeScanned={({ data }) => onScan(data)}
      onMountError={onError}
      style={{ flex: 1 }}
    />
  );
}

export const nativeCamera: Camera = {
  hasPermission: async () => (await ExpoCamera.getCameraPermissionsAsync()).granted,
  requestPermission: async () => (await ExpoCamera.requestCameraPermissionsAsync()).granted,
  openSettings: () => Linking.openSettings(),
  QrCodeView,
};
