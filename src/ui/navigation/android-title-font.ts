import type { TextStyle } from 'react-native';

import { MAX_BAR_FONT_SCALE, typography } from '../theme/typography';

interface TitleFontOptions {
  /** Android's bar has no collapsing title, so the large title is inside it. */
  hasLargeTitle: boolean;
  isNarrow: boolean;
  fontScale: number;
}

/** Android's bar multiplies `fontSize`, an integer, by `fontScale`, and has no option to limit that. */
export function getAndroidTitleFont({
  hasLargeTitle,
  isNarrow,
  fontScale,
}: TitleFontOptions): Pick<TextStyle, 'fontFamily' | 'fontSize'> {
  const largeTypography = isNarrow ? typography.heading : typography.title;
  const { fontFamily, fontSize } = hasLargeTitle ? largeTypography : typography.headline;
  const limitedScale = Math.min(fontScale, hasLargeTitle ? 1 : MAX_BAR_FONT_SCALE);
  return { fontFamily, fontSize: Math.round((fontSize * limitedScale) / fontScale) };
}
