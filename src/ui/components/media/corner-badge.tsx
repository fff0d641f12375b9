import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { artworkToneColorNames, type Tone } from '../../theme/themes';
import { Icon, type IconComponent } from '../icon';
import { Text } from '../text';

export interface CardBadge {
  icon: IconComponent;
  tone: Tone;
  /** Added to the card's accessible name. Omit it when the card's subtitle already says the same. */
  label?: string;
  /** Also draws `label`, for which only a backdrop has room. */
  isLabelVisible?: boolean;
}

export function CornerBadge({ badge }: { badge: CardBadge }): ReactNode {
  return (
    <View style={styles.badge}>
      <Icon icon={badge.icon} size={14} strokeWidth={2.75} color={artworkToneColorNames[badge.tone]} />
      {badge.isLabelVisible && (
        <Text variant="footnoteStrong" color="onArtwork" numberOfLines={1} style={styles.label}>
          {badge.label}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  badge: {
    position: 'absolute',
    top: 6,
    right: 6,
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '90%',
    padding: 5,
    borderRadius: theme.radii.pill,
    backgroundColor: theme.colors.artworkBadge,
  },
  label: { flexShrink: 1, paddingHorizontal: theme.spacing.xs },
}));
