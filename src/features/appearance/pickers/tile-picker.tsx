import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { SingleChoiceProps } from '@/ui/components/controls/options';
import { Pressable } from '@/ui/components/controls/pressable';
import { Card } from '@/ui/components/layout/card';
import { Section } from '@/ui/components/layout/section';
import { Text } from '@/ui/components/text';
import { playSelectionHaptic } from '@/ui/haptics';

export const TILE_SIZE = 56;
const RING_WIDTH = 2;

interface TilePickerProps<Value> extends SingleChoiceProps<Value> {
  title: string;
  /** Draws a square of `TILE_SIZE`. */
  renderTile: (value: Value) => ReactNode;
}

export function TilePicker<Value>({ title, options, value, renderTile, onChange }: TilePickerProps<Value>): ReactNode {
  function selectValue(selectedValue: Value): void {
    if (selectedValue !== value) {
      playSelectionHaptic();
      onChange(selectedValue);
    }
  }

  return (
    <Section title={title}>
      <Card role="radiogroup" aria-label={title} isPadded={false} style={styles.card}>
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Pressable
              key={option.label}
              role="radio"
              aria-checked={isSelected}
              style={styles.option}
              onPress={() => selectValue(option.value)}
            >
              <View style={[styles.ring, isSelected && styles.selectedRing]}>{renderTile(option.value)}</View>
              <Text
                variant={isSelected ? 'footnoteStrong' : 'footnote'}
                color={isSelected ? 'accent' : 'textSecondary'}
                align="center"
              >
                {option.label}
              </Text>
            </Pressable>
          );
        })}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: { flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: theme.spacing.xs, paddingVertical: 6 },
  option: { flexGrow: 1, minWidth: '23%', alignItems: 'center', gap: theme.spacing.xs, paddingVertical: 6 },
  ring: {
    padding: RING_WIDTH,
    borderWidth: RING_WIDTH,
    borderColor: 'transparent',
    borderRadius: TILE_SIZE / 4 + 2 * RING_WIDTH,
    borderCurve: 'continuous',
  },
  selectedRing: { borderColor: theme.colors.accent },
}));
