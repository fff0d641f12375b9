import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useI18n } from '@/i18n/use-i18n';
import { Pressable } from '@/ui/components/controls/pressable';
import { Icon } from '@/ui/components/icon';
import { CountBadge } from '@/ui/components/status/count-badge';
import { Text } from '@/ui/components/text';
import { useIsNarrow } from '@/ui/theme/use-is-narrow';

import type { Destination } from './destinations';
import { useDestinationBadge } from './use-destination-badge';

// The bar has a fixed height. With larger text, iOS shows the label in the large content viewer on a long press.
const MAX_FONT_SCALE = 1.3;

interface TabBarItemProps {
  destination: Destination;
  isSelected: boolean;
  onPress: () => void;
}

export function TabBarItem({ destination, isSelected, onPress }: TabBarItemProps): ReactNode {
  const label = useI18n().formatMessage(destination.tabLabelId ?? destination.labelId);
  const color = isSelected ? 'accent' : 'text';
  const isNarrow = useIsNarrow();
  const { count, accessibleName } = useDestinationBadge(destination);

  return (
    <Pressable
      role="tab"
      aria-label={accessibleName}
      aria-selected={isSelected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      style={styles.item}
      onPress={onPress}
    >
      {isSelected && <View style={styles.selection} />}
      <Icon icon={destination.icon} size={24} color={color} />
      <Text
        variant="tabLabel"
        color={color}
        align="center"
        style={styles.label(isNarrow)}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {label}
      </Text>
      <View style={styles.badge}>
        <CountBadge count={count} />
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create((theme) => ({
  item: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: theme.spacing.xxs,
    paddingHorizontal: theme.spacing.xxs,
    borderRadius: theme.radii.pill,
  },
  selection: {
    position: 'absolute',
    inset: 0,
    borderRadius: theme.radii.pill,
    backgroundColor: theme.colors.text,
    opacity: theme.opacities.selection,
  },
  badge: { position: 'absolute', top: theme.spacing.xxs, left: '50%', marginLeft: 5 },
  // Items with short labels get equal widths, and one with a long label gets what it needs.
  label: (isNarrow: boolean) => ({ minWidth: isNarrow ? 40 : 56 }),
}));
