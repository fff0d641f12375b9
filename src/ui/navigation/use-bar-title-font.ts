import { Platform, type TextStyle, useWindowDimensions } from 'react-native';

import { typography } from '../theme/typography';
import { useIsNarrow } from '../theme/use-is-narrow';
import { MAX_BAR_FONT_SCALE } from './header-title';

/** The font of the title inside the native bar. */
export function useBarTitleFont(hasLargeTitle: boolean): Pick<TextStyle, 'fontFamily' | 'fontSize'> {
  const { fontScale } = useWindowDimensions();
  const largeTypography = useIsNarrow() ? typography.heading : typography.title;

  if (Platform.OS !== 'android') {
    return typography.headline;
  }
  // Android's bar has no collapsing title, so its only title is the large one.
  const { fontFamily, fontSize } = hasLargeTitle ? largeTypography : typography.headline;
  // It multiplies fontSize, an integer, by the system's font scale, and has no option to limit that.
  const limitedScale = Math.min(fontScale, hasLargeTitle ? 1 : MAX_BAR_FONT_SCALE);
  return { fontFamily, fontSize: Math.round((fontSize * limitedScale) / fontScale) };
}
