import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';

/** Covers its parent and fades when it mounts or unmounts. Touches beside its children reach the layer below. */
export function FadeLayer({ children }: { children: ReactNode }): ReactNode {
  return (
    <Animated.View entering={FadeIn} exiting={FadeOut} pointerEvents="box-none" style={StyleSheet.absoluteFill}>
      {children}
    </Animated.View>
  );
}
