import type { ScrollViewProps } from 'react-native';

import { useScreenInset } from '../../theme/use-screen-inset';

type FullBleedScrollProps = Pick<
  ScrollViewProps,
  | 'horizontal'
  | 'showsHorizontalScrollIndicator'
  | 'keyboardShouldPersistTaps'
  | 'scrollsToTop'
  | 'style'
  | 'contentContainerStyle'
>;

/** Props for a horizontal list that is placed inside a screen's inset and scrolls to the screen's edges. */
export function useFullBleedScrollProps(): FullBleedScrollProps {
  const inset = useScreenInset();

  return {
    horizontal: true,
    showsHorizontalScrollIndicator: false,
    keyboardShouldPersistTaps: 'handled',
    // iOS ignores a tap on the status bar when several scroll views have scrollsToTop.
    scrollsToTop: false,
    style: { flexGrow: 0, flexShrink: 0, marginHorizontal: -inset },
    contentContainerStyle: { paddingHorizontal: inset },
  };
}
