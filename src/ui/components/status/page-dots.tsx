import { range } from 'es-toolkit/math/range';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { StyleSheet } from 'react-native-unistyles';

import { durationsMs } from '../../theme/tokens';

const DOT_SIZE = 6;
const CURRENT_DOT_WIDTH = 18;
const OTHER_DOT_OPACITY = 0.35;
const TIMING = { duration: durationsMs.short };

/** The position in a pager of artwork. Hidden from screen readers, which move through the pages themselves. */
export function PageDots({ pageCount, pageIndex }: { pageCount: number; pageIndex: number }): ReactNode {
  return (
    <View aria-hidden style={styles.dots}>
      {range(pageCount).map((index) => (
        <Dot key={index} isCurrent={index === pageIndex} />
      ))}
    </View>
  );
}

function Dot({ isCurrent }: { isCurrent: boolean }): ReactNode {
  const animatedStyle = useAnimatedStyle(() => ({
    width: withTiming(isCurrent ? CURRENT_DOT_WIDTH : DOT_SIZE, TIMING),
    opacity: withTiming(isCurrent ? 1 : OTHER_DOT_OPACITY, TIMING),
  }));

  return (
    <Animated.View style={animatedStyle}>
      <View style={styles.dot} />
    </Animated.View>
  );
}

const styles = StyleSheet.create((theme) => ({
  dots: { flexDirection: 'row', gap: DOT_SIZE },
  dot: { height: DOT_SIZE, borderRadius: theme.radii.pill, backgroundColor: theme.colors.onArtwork },
}));
