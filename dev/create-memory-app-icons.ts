import { type AppIconName, type AppIcons, DEFAULT_APP_ICON_NAME } from '@/platform/app-icons/app-icons';

export function createMemoryAppIcons(): AppIcons {
  let iconName: AppIconName = DEFAULT_APP_ICON_NAME;

  return {
    isSupported: true,
    mayCloseAppOnChange: false,
    getIconName: () => iconName,
    async setIconName(name) {
      iconName = name;
    },
  };
}
