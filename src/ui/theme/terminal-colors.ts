import { addAlpha } from './color';
import { darkPalette } from './palettes';
import type { Theme } from './themes';

/** The 16 ANSI colours and the terminal's own, keyed as the `theme` option of xterm.js. */
export function createTerminalColors({ colors, isDark }: Theme): Record<string, string> {
  const magenta = isDark ? '#D49BFF' : '#8A3FC4';
  const cyan = isDark ? '#5AD7E0' : '#0B7380';

  return {
    background: colors.background,
    foreground: colors.text,
    cursor: colors.text,
    cursorAccent: colors.background,
    selectionBackground: addAlpha(colors.accent, 0.35),
    black: darkPalette.surface,
    red: colors.danger,
    green: colors.success,
    yellow: colors.warning,
    blue: colors.accent,
    magenta,
    cyan,
    white: '#D5D8DF',
    brightBlack: '#767C8A',
    brightRed: colors.danger,
    brightGreen: colors.success,
    brightYellow: colors.warning,
    brightBlue: colors.accent,
    brightMagenta: magenta,
    brightCyan: cyan,
    brightWhite: '#FFFFFF',
  };
}
