import { StyleSheet } from 'react-native-unistyles';

import { type Theme, themes } from './themes';
import { breakpoints } from './tokens';

declare module 'react-native-unistyles' {
  export interface UnistylesThemes {
    dark: Theme;
    black: Theme;
    light: Theme;
  }

  export interface UnistylesBreakpoints {
    compact: number;
    wide: number;
  }
}

// An entry point must import this module before any module that calls StyleSheet.create.
StyleSheet.configure({ themes, breakpoints, settings: { adaptiveThemes: true } });
