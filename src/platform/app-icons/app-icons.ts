/** The first is the default icon. The others are declared in `app.json`. */
export const APP_ICON_NAMES = ['Midnight', 'Daylight', 'Sunset', 'Aurora'] as const;

export type AppIconName = (typeof APP_ICON_NAMES)[number];

export const DEFAULT_APP_ICON_NAME = APP_ICON_NAMES[0];

/** The operating system stores the choice. */
export interface AppIcons {
  isSupported: boolean;
  mayCloseAppOnChange: boolean;
  getIconName: () => AppIconName;
  setIconName: (name: AppIconName) => Promise<void>;
}
