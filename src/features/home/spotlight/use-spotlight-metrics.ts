import { clamp } from 'es-toolkit/math/clamp';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useScreenWidth } from '@/ui/navigation/navigation-metrics';
import { useIsWide } from '@/ui/theme/use-is-wide';

const WINDOW_HEIGHT_RATIOS = { compact: 0.585, wide: 0.5 };
const MIN_HEIGHT = 340;
const MAX_HEIGHT = 560;
const CAPTION_HEIGHT = 180;
const HEADER_HEIGHT = 56;

interface SpotlightMetrics {
  width: number;
  /** Large text can make the spotlight taller. */
  minHeight: number;
  /** The part of the artwork that the status bar and the header cover. */
  headerInset: number;
  /** The scroll offset at which the caption reaches the header. */
  captionScrollOffset: number;
}

export function useSpotlightMetrics(): SpotlightMetrics {
  const width = useScreenWidth();
  const heightRatio = WINDOW_HEIGHT_RATIOS[useIsWide() ? 'wide' : 'compact'];
  const minHeight = clamp(Math.round(useWindowDimensions().height * heightRatio), MIN_HEIGHT, MAX_HEIGHT);
  const headerInset = useSafeAreaInsets().top + HEADER_HEIGHT;
  return { width, minHeight, headerInset, captionScrollOffset: minHeight - CAPTION_HEIGHT - headerInset };
}
