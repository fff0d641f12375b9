import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactNode, useEffect, useLayoutEffect } from 'react';
import { useUnistyles } from 'react-native-unistyles';

import { useSettings } from '@/connections/use-settings';
import type { GetMessages } from '@/i18n/define-messages';
import { I18nProvider } from '@/i18n/i18n-provider';
import { useNativeViews } from '@/ui/native-views/native-views';
import { applyAccent, applyTheme } from '@/ui/theme/apply-theme';

interface PreferencesProviderProps {
  getMessages: GetMessages;
  children: ReactNode;
}

/** Applies the theme, the accent and the language that the user chose. */
export function PreferencesProvider({ getMessages, children }: PreferencesProviderProps): ReactNode {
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

  return (
    <I18nProvider locale={locale} getMessages={getMessages}>
      {children}
    </I18nProvider>
  );
}
