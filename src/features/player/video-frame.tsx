import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { usePlaybackSession } from './session-context';

/** The video, scaled down towards the top of the window so that it leaves `bottomInset` free. */
export function VideoFrame({ bottomInset }: { bottomInset: number }): ReactNode {
  const { videoPlayer } = usePlaybackSession().players;
  const { height } = useWindowDimensions();
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: withTiming(-bottomInset / 2) }, { scale: withTiming(1 - bottomInset / height) }],
  }));

  return (
    <Animated.View style={[StyleSheet.absoluteFill, scaleStyle]}>
      <videoPlayer.View />
    </Animated.View>
  );
}
