import { UnistylesRuntime } from 'react-native-unistyles';

import type { ThemePreference } from './themes';

export function applyTheme(preference: ThemePreference): void {
  // setTheme throws while adaptive themes are enabled.
  UnistylesRuntime.setAdaptiveThemes(preference === 'system');
  if (preference !== 'system') {
    UnistylesRuntime.setTheme(preference);
  }
}
