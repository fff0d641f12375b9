import { UnistylesRuntime } from 'react-native-unistyles';

import type { AccentName } from './palettes';
import { createThemes, THEME_NAMES, type ThemePreference } from './themes';

export function applyAccent(accentName: AccentName): void {
  const themes = createThemes(accentName);
  for (const name of THEME_NAMES) {
    // updateTheme recomputes every style, even for an equal theme.
    if (UnistylesRuntime.getTheme(name).colors.accent !== themes[name].colors.accent) {
      UnistylesRuntime.updateTheme(name, () => themes[name]);
    }
  }
}

export function applyTheme(preference: ThemePreference): void {
  // setTheme throws while adaptive themes are enabled.
  UnistylesRuntime.setAdaptiveThemes(preference === 'system');
  if (preference !== 'system') {
    UnistylesRuntime.setTheme(preference);
  }
}
