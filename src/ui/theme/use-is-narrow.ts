import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_PHONE_WIDTH = 360;

/** Whether the window is as narrow as the smallest phones and a tablet's split view. */
export function useIsNarrow(): boolean {
  return useWindowDimensions().width < MIN_REGULAR_PHONE_WIDTH;
}
