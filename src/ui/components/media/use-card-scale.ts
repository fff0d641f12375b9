import { useFontScale } from '../../theme/use-font-scale';

/** At this scale, two posters still fit across a phone. */
const MAX_CARD_SCALE = 1.45;

/** Cards grow with the text size, so that their captions stay legible. */
export function useCardScale(): number {
  return Math.min(useFontScale(), MAX_CARD_SCALE);
}
