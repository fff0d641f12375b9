import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { SingleChoiceProps } from '@/ui/components/controls/options';
import { Pressable } from '@/ui/components/controls/pressable';
import { Icon } from '@/ui/components/icon';
import { joinLabels } from '@/ui/components/join-labels';
import { Text } from '@/ui/components/text';

interface OptionListProps<Value> extends SingleChoiceProps<Value> {
  /** Called after `onChange`. */
  onClose: () => void;
}

export function OptionList<Value>({ options, value, onChange, onClose }: OptionListProps<Value>): ReactNode {
  return (
    <ScrollView role="radiogroup" indicatorStyle="white" contentContainerStyle={styles.list}>
      {options.map((option) => (
        <Pressable
          key={String(option.value)}
          role="radio"
          aria-label={joinLabels([option.label, option.detail])}
          aria-checked={option.value === value}
          onPress={() => {
            onChange(option.value);
            onClose();
          }}
          style={[styles.row, option.value === value && styles.selectedRow]}
        >
          <View style={styles.text}>
            <Text variant="bodyLarge" color="onArtwork">
              {option.label}
            </Text>
            {option.detail !== undefined && (
              <Text variant="footnote" color="onArtworkSecondary">
                {option.detail}
              </Text>
            )}
          </View>
          {option.value === value && <Icon icon={Check} size={18} strokeWidth={2.5} color="artworkAccent" />}
        </Pressable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create((theme) => ({
  list: { paddingHorizontal: theme.spacing.sm, paddingBottom: theme.spacing.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.md,
    minHeight: theme.sizes.touchTarget,
    paddingHorizontal: theme.spacing.md,
    paddingVertical: theme.spacing.sm,
    borderRadius: theme.radii.backdrop,
  },
  selectedRow: { backgroundColor: theme.colors.artworkBorder },
  text: { flex: 1 },
}));
