import { Image } from 'expo-image';
import { AccessibilityInfo, Appearance } from 'react-native';

import type { NativeViews } from './native-views';
import { PhoneMenu } from './phone-menu';
import { PhoneSwitch } from './phone-switch';
import { PhoneTimePicker } from './phone-time-picker';
import { showPhoneDialog } from './show-phone-dialog';

const COLOR_SCHEMES = { system: 'auto', light: 'light', dark: 'dark', black: 'dark' } as const;

export const phoneViews: NativeViews = {
  Menu: PhoneMenu,
  Switch: PhoneSwitch,
  TimePicker: PhoneTimePicker,
  Image,
  showDialog: showPhoneDialog,
  setAppearance: (preference) => Appearance.setColorScheme(COLOR_SCHEMES[preference]),
  isScreenReaderEnabled: () => AccessibilityInfo.isScreenReaderEnabled(),
};
