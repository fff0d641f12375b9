import { clamp } from 'es-toolkit/math/clamp';
import { useWindowDimensions } from 'react-native';

import { MAX_FONT_SCALE } from './typography';

export const LARGE_TEXT_FONT_SCALE = 1.3;

/** The factor by which the system's text size enlarges body text, from 1 to `MAX_FONT_SCALE`. */
export function useFontScale(): number {
  return clamp(useWindowDimensions().fontScale, 1, MAX_FONT_SCALE);
}

/** Whether the text is so large that a single line, or text beside other text, needs another layout. */
export function useHasLargeText(): boolean {
  return useFontScale() > LARGE_TEXT_FONT_SCALE;
}
