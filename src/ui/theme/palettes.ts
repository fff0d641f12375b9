import { addAlpha } from './color';

export const ACCENT_NAMES = [
  'blue',
  'indigo',
  'purple',
  'pink',
  'red',
  'orange',
  'gold',
  'green',
  'teal',
  'graphite',
] as const;

export type AccentName = (typeof ACCENT_NAMES)[number];

/** Each accent's colour in the dark themes and in the light theme. */
export const accents: Record<AccentName, { dark: string; light: string }> = {
  blue: { dark: '#5CB8FF', light: '#0A66CC' },
  indigo: { dark: '#9FA8FF', light: '#4B4FD6' },
  purple: { dark: '#CB9CFF', light: '#7E3BC9' },
  pink: { dark: '#FF8FC8', light: '#B81F6E' },
  red: { dark: '#FF8585', light: '#BE2433' },
  orange: { dark: '#FFA057', light: '#A84500' },
  gold: { dark: '#F2CE4D', light: '#7D6200' },
  green: { dark: '#74DB78', light: '#1D722E' },
  teal: { dark: '#4FD8CE', light: '#006F6F' },
  graphite: { dark: '#C5CAD6', light: '#4A5060' },
};

export const darkPalette = {
  background: '#0D0E12',
  surface: '#191B21',
  surfaceRaised: '#262932',
  /** The selected segment of a control whose track is `surfaceRaised`. */
  surfaceSelected: '#3A3E4A',
  /** A bar or menu that floats over the content. */
  surfaceFloating: '#262932',
  separator: '#292C34',
  text: '#F5F6F8',
  textSecondary: '#A3A8B4',
  /** Text on a fill of the `text` colour. */
  textInverse: '#0D0E12',
  accent: accents.blue.dark,
  /** Text on a fill of `accent`, `success`, `warning` or `danger`. */
  onAccent: '#04182A',
  success: '#46D68F',
  warning: '#FFB84D',
  danger: '#FF7A70',
  switchThumb: '#FFFFFF',
  shadow: '#00000066',
  /** Dims the screen behind a sheet or a dialog. */
  overlay: '#000000A6',
};

export type Palette = typeof darkPalette;

export const blackPalette: Palette = {
  ...darkPalette,
  background: '#000000',
  surface: '#121317',
  surfaceRaised: '#202228',
  surfaceSelected: '#34373F',
  surfaceFloating: '#202228',
  separator: '#23252B',
};

export const lightPalette: Palette = {
  background: '#F3F4F7',
  surface: '#FFFFFF',
  surfaceRaised: '#E6E8EE',
  surfaceSelected: '#FFFFFF',
  surfaceFloating: '#FFFFFF',
  separator: '#E9EBF0',
  text: '#12141A',
  textSecondary: '#5C6270',
  textInverse: '#FFFFFF',
  accent: accents.blue.light,
  onAccent: '#FFFFFF',
  success: '#11794A',
  warning: '#9A5B00',
  danger: '#C4302B',
  switchThumb: '#FFFFFF',
  shadow: '#12141A24',
  overlay: '#12141A66',
};

/** The lowest opacity of `artworkScrim` at which `onArtwork` text keeps AA contrast over a white image. */
export const MIN_SCRIM_ALPHA = 0.66;

/** Artwork is the same in every theme, so the colours drawn over it are too. */
export const artworkPalette = {
  onArtwork: '#FFFFFF',
  onArtworkSecondary: '#E1E3E9',
  artworkAccent: darkPalette.accent,
  artworkSuccess: darkPalette.success,
  artworkWarning: darkPalette.warning,
  artworkDanger: darkPalette.danger,
  artworkScrim: darkPalette.background,
  artworkControl: addAlpha(darkPalette.background, MIN_SCRIM_ALPHA),
  artworkBadge: addAlpha(darkPalette.background, 0.85),
  artworkPanel: addAlpha(darkPalette.surface, 0.96),
  artworkBorder: '#FFFFFF29',
  artworkTrack: '#FFFFFF4D',
  videoBackground: '#000000',
};
