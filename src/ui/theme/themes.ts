import { blendColors } from './color';
import {
  type AccentName,
  accents,
  artworkPalette,
  blackPalette,
  darkPalette,
  lightPalette,
  type Palette,
} from './palettes';
import { opacities, radii, screenInset, sizes, spacing } from './tokens';
import { typography } from './typography';

/** The meaning of a status colour. */
export type Tone = 'accent' | 'success' | 'warning' | 'danger' | 'neutral';

export type ColorName = keyof Palette | keyof typeof artworkPalette;

export const toneColorNames = {
  accent: 'accent',
  success: 'success',
  warning: 'warning',
  danger: 'danger',
  neutral: 'textSecondary',
} as const satisfies Record<Tone, keyof Palette>;

export const artworkToneColorNames = {
  accent: 'artworkAccent',
  success: 'artworkSuccess',
  warning: 'artworkWarning',
  danger: 'artworkDanger',
  neutral: 'onArtworkSecondary',
} as const satisfies Record<Tone, ColorName>;

const sharedTokens = { spacing, screenInset, radii, sizes, opacities, typography };

export type Theme = typeof sharedTokens & {
  isDark: boolean;
  colors: Record<ColorName, string>;
  /** The background for text of each tone. Opaque, so the contrast does not depend on what is behind it. */
  tints: Record<Tone, string>;
};

function createTheme(palette: Palette, accentName: AccentName, { isDark }: { isDark: boolean }): Theme {
  const accent = accents[accentName][isDark ? 'dark' : 'light'];
  const createTint = (color: string): string => blendColors(color, palette.surface, isDark ? 0.16 : 0.12);

  return {
    ...sharedTokens,
    isDark,
    colors: { ...palette, ...artworkPalette, accent, artworkAccent: accents[accentName].dark },
    tints: {
      accent: createTint(accent),
      success: createTint(palette.success),
      warning: createTint(palette.warning),
      danger: createTint(palette.danger),
      neutral: createTint(palette.textSecondary),
    },
  };
}

export const THEME_NAMES = ['light', 'dark', 'black'] as const;

export type ThemeName = (typeof THEME_NAMES)[number];

export function createThemes(accentName: AccentName): Record<ThemeName, Theme> {
  return {
    dark: createTheme(darkPalette, accentName, { isDark: true }),
    black: createTheme(blackPalette, accentName, { isDark: true }),
    light: createTheme(lightPalette, accentName, { isDark: false }),
  };
}

/** The themes with the default accent. */
export const themes = createThemes('blue');

export type ThemePreference = ThemeName | 'system';
