import { useScrollToTop } from 'expo-router';
import { type ComponentRef, type ReactNode, useRef } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';

import { spacing } from '../theme/tokens';
import { type ScreenScrollOptions, useScreenScrollProps } from './use-screen-scroll-props';

const SCROLL_EVENT_INTERVAL_MS = 16;

interface ScrollScreenProps extends ScreenScrollOptions {
  /** The vertical distance between children. */
  gap?: number;
  onScroll?: ScrollViewProps['onScroll'];
  children: ReactNode;
}

/** The body of a screen. It must be the screen's first view, or iOS does not collapse the large title. */
export function ScrollScreen({ gap = spacing.md, onScroll, children, ...options }: ScrollScreenProps): ReactNode {
  const { contentContainerStyle, ...scrollProps } = useScreenScrollProps(options);
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  useScrollToTop(scrollViewRef);

  return (
    <ScrollView
      {...scrollProps}
      ref={scrollViewRef}
      contentContainerStyle={[contentContainerStyle, { gap }]}
      scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
      onScroll={onScroll}
    >
      {children}
    </ScrollView>
  );
}
