import { useState } from 'react';
import { type LayoutChangeEvent, useWindowDimensions } from 'react-native';

interface ContainerWidth {
  /** The window's width until the first layout. */
  containerWidth: number;
  onLayout: (event: LayoutChangeEvent) => void;
}

/** Measures a view that spans the screen, which is narrower than the window beside a sidebar. */
export function useContainerWidth(): ContainerWidth {
  const windowWidth = useWindowDimensions().width;
  const [measuredWidth, setMeasuredWidth] = useState<number>();

  function onLayout({ nativeEvent }: LayoutChangeEvent): void {
    // An inactive screen reports a width of 0.
    if (nativeEvent.layout.width > 0) {
      setMeasuredWidth(nativeEvent.layout.width);
    }
  }

  return { containerWidth: measuredWidth ?? windowWidth, onLayout };
}
