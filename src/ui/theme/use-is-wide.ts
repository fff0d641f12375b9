import { useWindowDimensions } from 'react-native';

import { breakpoints } from './tokens';

export function useIsWide(): boolean {
  return useWindowDimensions().width >= breakpoints.wide;
}
