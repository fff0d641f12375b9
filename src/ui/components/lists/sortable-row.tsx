import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  interpolate,
  useAnimatedReaction,
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { StyleSheet } from 'react-native-unistyles';
import { scheduleOnUI } from 'react-native-worklets';

import { durationsMs } from '../../theme/tokens';
import { Icon } from '../icon';
import { Card } from '../layout/card';
import { getRowOffset } from './sort-geometry';
import type { DragSort } from './use-drag-sort';

const DRAGGED_ROW_SCALE = 1.03;
const INACTIVE_ROW_OPACITY = 0.5;
const TIMING = { duration: durationsMs.short };

interface SortableRowProps {
  rowKey: string;
  dragSort: DragSort;
  children: ReactNode;
}

export function SortableRow({ rowKey, dragSort, children }: SortableRowProps): ReactNode {
  const { layout, draggedKey, dragOffset, setRowHeight, startDrag, updateDrag, endDrag } = dragSort;
  // Null until every row has been measured. The rows stay in the normal flow meanwhile.
  const offset = useSharedValue<number | null>(null);
  const liftProgress = useDerivedValue(() => withTiming(draggedKey.get() === rowKey ? 1 : 0, TIMING));
  const opacity = useDerivedValue(() =>
    withTiming(draggedKey.get() === null || draggedKey.get() === rowKey ? 1 : INACTIVE_ROW_OPACITY, TIMING),
  );

  useAnimatedReaction(
    () => {
      const { keys, heightsByKey } = layout.get();
      if (!keys.includes(rowKey) || keys.some((key) => heightsByKey[key] === undefined)) {
        return null;
      }
      return draggedKey.get() === rowKey ? dragOffset.get() : getRowOffset(layout.get(), keys.indexOf(rowKey));
    },
    (target, previousTarget) => {
      if (target !== previousTarget) {
        const isImmediate = target === null || previousTarget === null || draggedKey.get() === rowKey;
        offset.set(isImmediate ? target : withTiming(target, TIMING));
      }
    },
  );

  // An absolute position does not depend on React's order, so no row jumps when the new order arrives through props.
  const rowStyle = useAnimatedStyle(() => ({
    position: offset.get() === null ? 'relative' : 'absolute',
    top: 0,
    width: '100%',
    zIndex: liftProgress.get() > 0 ? 1 : 0,
    opacity: opacity.get(),
    transform: [
      { translateY: offset.get() ?? 0 },
      { scale: interpolate(liftProgress.get(), [0, 1], [1, DRAGGED_ROW_SCALE]) },
    ],
  }));
  const shadowStyle = useAnimatedStyle(() => ({
    position: 'absolute',
    width: '100%',
    height: '100%',
    opacity: liftProgress.get(),
  }));

  // A row that unmounts during its drag receives no final gesture event.
  const cancelDrag = useEffectEvent(() => scheduleOnUI(endDrag, rowKey, true));
  useEffect(() => () => cancelDrag(), []);

  const panGesture = usePanGesture({
    minDistance: 0,
    onBegin: () => {
      'worklet';
      startDrag(rowKey);
    },
    onUpdate: ({ translationY }) => {
      'worklet';
      updateDrag(rowKey, translationY);
    },
    onFinalize: ({ canceled }) => {
      'worklet';
      endDrag(rowKey, canceled);
    },
  });

  return (
    <Animated.View style={rowStyle} onLayout={({ nativeEvent }) => setRowHeight(rowKey, nativeEvent.layout.height)}>
      <Animated.View style={shadowStyle}>
        <View style={styles.shadow} />
      </Animated.View>
      <Card isPadded={false} style={styles.card}>
        {children}
        <View style={styles.handleColumn}>
          <GestureDetector gesture={panGesture}>
            <View collapsable={false} style={styles.handle}>
              <Icon icon={GripVertical} color="textSecondary" />
            </View>
          </GestureDetector>
        </View>
      </Card>
    </Animated.View>
  );
}

const styles = StyleSheet.create((theme) => ({
  shadow: {
    flex: 1,
    borderRadius: theme.radii.card,
    borderCurve: 'continuous',
    boxShadow: `0 8px 24px ${theme.colors.shadow}`,
  },
  // The handle's touch target overlaps the row's own leading padding.
  card: { paddingLeft: theme.sizes.touchTarget - theme.spacing.lg },
  handleColumn: { position: 'absolute', top: 0, bottom: 0, left: 0, justifyContent: 'center' },
  handle: { width: theme.sizes.touchTarget, height: theme.sizes.row, alignItems: 'center', justifyContent: 'center' },
}));
