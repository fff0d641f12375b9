import { useScreenWidth } from '../../navigation/navigation-metrics';
import { useFontScale } from '../../theme/use-font-scale';

const MIN_TWO_COLUMN_WIDTH = 760;

/** Whether `Columns` has room to put its two parts side by side, at the user's text size. */
export function useHasColumns(): boolean {
  return useScreenWidth() >= MIN_TWO_COLUMN_WIDTH * useFontScale();
}
