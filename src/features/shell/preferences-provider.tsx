import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactNode, useEffect, useLayoutEffect } from 'react';
import { useUnistyles } from 'react-native-unistyles';

import { useSettings } from '@/connections/use-settings';
import { I18nProvider } from '@/i18n/i18n-provider';
import { useNativeViews } from '@/ui/native-views/native-views';
import { applyAccent, applyTheme } from '@/ui/theme/apply-theme';

/** Applies the theme, the accent and the language that the user chose. */
export function PreferencesProvider({ children }: { children: ReactNode }): ReactNode {
  const { theme: themePreference, accent, locale } = useSettings();
  const { setAppearance } = useNativeViews();
  const backgroundColor = useUnistyles().theme.colors.background;

  useLayoutEffect(() => {
    setAppearance(themePreference);
    applyTheme(themePreference);
  }, [setAppearance, themePreference]);

  useLayoutEffect(() => applyAccent(accent), [accent]);

  // The window's own background shows during a rotation and behind the keyboard.
  useEffect(() => {
    void setBackgroundColorAsync(backgroundColor);
  }, [backgroundColor]);

  return <I18nProvider locale={locale}>{children}</I18nProvider>;
}
