import { blendColors } from './color';
import { ACCENT_NAMES, artworkPalette, MIN_SCRIM_ALPHA } from './palettes';
import { type ColorName, createThemes, THEME_NAMES, type Tone, toneColorNames } from './themes';

const MIN_AA_CONTRAST_RATIO = 4.5;
const TONES: Tone[] = ['accent', 'success', 'warning', 'danger', 'neutral'];
const TEXT_COLORS: ColorName[] = ['text', 'textSecondary', 'accent', 'success', 'warning', 'danger'];

/** WCAG 2 relative luminance of `#RRGGBB`. */
function calculateLuminance(color: string): number {
  function getLinearChannel(offset: number): number {
    const value = Number.parseInt(color.slice(offset, offset + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  }
  return 0.2126 * getLinearChannel(1) + 0.7152 * getLinearChannel(3) + 0.0722 * getLinearChannel(5);
}

function calculateContrastRatio(foreground: string, background: string): number {
  const luminances = [calculateLuminance(foreground), calculateLuminance(background)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test('the contrast formula gives the published ratio of #767676 on white', () => {
  expect(calculateContrastRatio('#767676', '#FFFFFF')).toBeCloseTo(4.54);
});

const THEME_CASES = ACCENT_NAMES.flatMap((accentName) =>
  THEME_NAMES.map((themeName) => ({ accentName, themeName, ...createThemes(accentName)[themeName] })),
);

describe.each(THEME_CASES)('$themeName theme with the $accentName accent', ({ colors, tints, opacities }) => {
  test.each(TEXT_COLORS)('%s has AA contrast on the background', (colorName) => {
    expect(calculateContrastRatio(colors[colorName], colors.background)).toBeGreaterThanOrEqual(MIN_AA_CONTRAST_RATIO);
  });

  test.each(TEXT_COLORS)('%s has AA contrast on a card', (colorName) => {
    expect(calculateContrastRatio(colors[colorName], colors.surface)).toBeGreaterThanOrEqual(MIN_AA_CONTRAST_RATIO);
  });

  test.each(TONES)('the %s tone has AA contrast on its tint', (tone) => {
    const textColor = colors[toneColorNames[tone]];

    expect(calculateContrastRatio(textColor, tints[tone])).toBeGreaterThanOrEqual(MIN_AA_CONTRAST_RATIO);
  });

  test('the label of the selected tab has AA contrast', () => {
    const background = blendColors(colors.text, colors.surfaceFloating, opacities.selection);

    expect(calculateContrastRatio(colors.accent, background)).toBeGreaterThanOrEqual(MIN_AA_CONTRAST_RATIO);
  });

  test.each<[ColorName, ColorName]>([
    ['text', 'surfaceRaised'],
    ['textSecondary', 'surfaceRaised'],
    ['accent', 'surfaceRaised'],
    ['text', 'surfaceSelected'],
    ['textInverse', 'text'],
    ['onAccent', 'accent'],
    ['onAccent', 'success'],
    ['onAccent', 'warning'],
    ['onAccent', 'danger'],
    ['artworkScrim', 'artworkAccent'],
  ])('%s has AA contrast on %s', (textName, fillName) => {
    expect(calculateContrastRatio(colors[textName], colors[fillName])).toBeGreaterThanOrEqual(MIN_AA_CONTRAST_RATIO);
  });
});

test.each(['onArtwork', 'onArtworkSecondary'] as const)(
  '%s has AA contrast on a scrim over white artwork',
  (colorName) => {
    const background = blendColors(artworkPalette.artworkScrim, '#FFFFFF', MIN_SCRIM_ALPHA);

    expect(calculateContrastRatio(artworkPalette[colorName], background)).toBeGreaterThanOrEqual(MIN_AA_CONTRAST_RATIO);
  },
);
