import { useWindowDimensions } from 'react-native';

import { useScreenWidth } from '@/ui/navigation/navigation-metrics';
import { useFontScale } from '@/ui/theme/use-font-scale';

const MIN_TWO_COLUMN_WIDTH = 760;
const MAX_HERO_HEIGHT = 440;
const HERO_WINDOW_FRACTION = 0.46;

interface TitleLayout {
  hasTwoColumns: boolean;
  minHeroHeight: number;
  posterWidth: number;
}

export function useTitleLayout(): TitleLayout {
  const hasTwoColumns = useScreenWidth() >= MIN_TWO_COLUMN_WIDTH * useFontScale();
  const minHeroHeight = Math.min(Math.round(useWindowDimensions().height * HERO_WINDOW_FRACTION), MAX_HERO_HEIGHT);
  return { hasTwoColumns, minHeroHeight, posterWidth: hasTwoColumns ? 150 : 96 };
}
