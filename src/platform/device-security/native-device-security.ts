import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import { allowScreenCaptureAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { AppState, Platform } from 'react-native';

import type { DeviceSecurity } from './device-security';

// Android takes its snapshot before JavaScript can draw a cover. FLAG_SECURE blanks it, and blocks screenshots too.
function protectAndroidSwitcher(): () => void {
  void preventScreenCaptureAsync();
  return () => void allowScreenCaptureAsync();
}

// iOS shows the live window while the app is `inactive`, and takes its snapshot after that.
function protectIosSwitcher(onCoverChange: (needsCover: boolean) => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => onCoverChange(state !== 'active'));
  return () => subscription.remove();
}

export const nativeDeviceSecurity: DeviceSecurity = {
  async authenticateUser(promptMessage) {
    if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) {
      return 'unavailable';
    }
    const { success } = await authenticateAsync({ promptMessage, disableDeviceFallback: false });
    return success ? 'authenticated' : 'refused';
  },
  protectAppSwitcher: Platform.OS === 'android' ? protectAndroidSwitcher : protectIosSwitcher,
};
