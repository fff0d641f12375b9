import { invariant } from 'es-toolkit/util/invariant';
import { getAppIconName, setAlternateAppIcon, supportsAlternateIcons } from 'expo-alternate-app-icons';
import { Platform } from 'react-native';

import { APP_ICON_NAMES, type AppIconName, type AppIcons, DEFAULT_APP_ICON_NAME } from './app-icons';

function readIconName(): AppIconName {
  const alternateName = getAppIconName();
  return APP_ICON_NAMES.find((name) => name === alternateName) ?? DEFAULT_APP_ICON_NAME;
}

export function createNativeAppIcons(): AppIcons {
  let requestedName: AppIconName | undefined;

  return {
    isSupported: supportsAlternateIcons,
    mayCloseAppOnChange: Platform.OS === 'android',
    getIconName: () => requestedName ?? readIconName(),
    async setIconName(name) {
      // On Android the library disables only the running activity's alias, so a second change in the same activity
      // would leave two launcher icons enabled.
      invariant(
        requestedName === undefined || requestedName === readIconName(),
        `Cannot set icon ${name} before the activity has restarted with the previous change`,
      );
      await setAlternateAppIcon(name === DEFAULT_APP_ICON_NAME ? null : name);
      requestedName = name;
    },
  };
}
