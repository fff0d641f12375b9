import { useWindowDimensions } from 'react-native';

import { useHasColumns } from '@/ui/components/layout/use-has-columns';

const MAX_HERO_HEIGHT = 440;
const HERO_WINDOW_FRACTION = 0.46;

interface TitleLayout {
  hasTwoColumns: boolean;
  minHeroHeight: number;
  posterWidth: number;
}

export function useTitleLayout(): TitleLayout {
  const hasTwoColumns = useHasColumns();
  const minHeroHeight = Math.min(Math.round(useWindowDimensions().height * HERO_WINDOW_FRACTION), MAX_HERO_HEIGHT);
  return { hasTwoColumns, minHeroHeight, posterWidth: hasTwoColumns ? 150 : 96 };
}
