import { type ComponentRef, type RefObject, useEffect, useRef } from 'react';
import type { ScrollView, ScrollViewProps, View } from 'react-native';

interface SelectionRefs {
  scrollViewRef: RefObject<ComponentRef<typeof ScrollView> | null>;
  /** A view with the scroll view's frame. */
  viewportRef: RefObject<ComponentRef<typeof View> | null>;
  selectedItemRef: RefObject<ComponentRef<typeof View> | null>;
  onScroll: ScrollViewProps['onScroll'];
}

/** When `selectionKey` changes, scrolls by the least distance that shows the selected item above `bottomInset`. */
export function useRevealSelection(selectionKey: string | undefined, bottomInset: number): SelectionRefs {
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const viewportRef = useRef<ComponentRef<typeof View>>(null);
  const selectedItemRef = useRef<ComponentRef<typeof View>>(null);
  const scrollOffsetRef = useRef(0);

  useEffect(() => {
    viewportRef.current?.measureInWindow((_viewportLeft, viewportTop, _viewportWidth, viewportHeight) => {
      selectedItemRef.current?.measureInWindow((_left, top, _width, height) => {
        const visibleBottom = viewportTop + viewportHeight - bottomInset;
        const distance = Math.min(top - viewportTop, Math.max(top + height - visibleBottom, 0));
        scrollViewRef.current?.scrollTo({ y: scrollOffsetRef.current + distance, animated: false });
      });
    });
  }, [selectionKey, bottomInset]);

  return {
    scrollViewRef,
    viewportRef,
    selectedItemRef,
    onScroll: ({ nativeEvent }) => {
      scrollOffsetRef.current = nativeEvent.contentOffset.y;
    },
  };
}
