import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';
import { StyleSheet } from 'react-native-unistyles';

import { playSelectionHaptic } from '../../haptics';
import { durationsMs } from '../../theme/tokens';
import { useHasLargeText } from '../../theme/use-font-scale';
import { Text } from '../text';
import type { SingleChoiceProps } from './options';
import { Pressable } from './pressable';
import { TabList } from './tab-list';

interface SegmentedControlProps<Value> extends SingleChoiceProps<Value> {
  /** The accessible name of the group. */
  label: string;
  value: Value;
}

export function SegmentedControl<Value>({ label, options, value, onChange }: SegmentedControlProps<Value>): ReactNode {
  const selectedIndex = options.findIndex((option) => option.value === value);
  const isStacked = useHasLargeText() && options.length > 2;
  const segmentPercent = 100 / options.length;
  const thumbIndex = useDerivedValue(() => withTiming(selectedIndex, { duration: durationsMs.short }));
  const thumbStyle = useAnimatedStyle(() => {
    const size = `${segmentPercent}%` as const;
    const offset = `${thumbIndex.get() * segmentPercent}%` as const;
    return isStacked
      ? { width: '100%', height: size, left: 0, top: offset }
      : { width: size, height: '100%', left: offset, top: 0 };
  });

  function selectValue(selectedValue: Value): void {
    playSelectionHaptic();
    onChange(selectedValue);
  }

  return (
    <TabList aria-label={label} style={[styles.control, isStacked && styles.stacked]}>
      <View style={styles.track}>
        <Animated.View style={thumbStyle}>
          <View style={styles.thumb} />
        </Animated.View>
      </View>
      {options.map((option, index) => (
        <Pressable
          key={option.label}
          role="tab"
          aria-selected={index === selectedIndex}
          onPress={() => selectValue(option.value)}
          style={[styles.segment, !isStacked && styles.equalWidth]}
        >
          <Text variant="label" align="center">
            {option.label}
          </Text>
        </Pressable>
      ))}
    </TabList>
  );
}

const TRACK_PADDING = 3;

const styles = StyleSheet.create((theme) => ({
  control: { flexDirection: 'row', paddingHorizontal: TRACK_PADDING },
  stacked: { flexDirection: 'column', paddingVertical: theme.spacing.xs + TRACK_PADDING },
  track: {
    position: 'absolute',
    top: theme.spacing.xs,
    bottom: theme.spacing.xs,
    left: 0,
    right: 0,
    padding: TRACK_PADDING,
    borderRadius: theme.radii.sheet,
    backgroundColor: theme.colors.surfaceRaised,
  },
  thumb: {
    flex: 1,
    borderRadius: theme.radii.pill,
    backgroundColor: theme.colors.surfaceSelected,
    boxShadow: `0 1px 3px ${theme.colors.shadow}`,
  },
  equalWidth: { flex: 1 },
  segment: {
    minHeight: theme.sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: theme.spacing.xs,
    paddingVertical: theme.spacing.md,
    borderRadius: theme.radii.pill,
  },
}));
