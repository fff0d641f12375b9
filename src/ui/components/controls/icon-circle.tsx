import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { ColorName } from '../../theme/themes';
import { Spinner } from '../feedback/spinner';
import { Icon, type IconComponent } from '../icon';

const ICON_COLORS = {
  surface: 'text',
  raised: 'text',
  plain: 'textSecondary',
  artwork: 'onArtwork',
} as const satisfies Record<string, ColorName>;

export interface IconCircleProps {
  icon: IconComponent;
  /** `surface` is for the screen's background; `raised` and `plain` are for the inside of a card. */
  variant?: keyof typeof ICON_COLORS;
  color?: ColorName;
  isLoading?: boolean;
}

/** The visible part of IconButton and MenuButton. */
export function IconCircle({ icon, variant = 'surface', color, isLoading = false }: IconCircleProps): ReactNode {
  const iconColor = color ?? ICON_COLORS[variant];

  return (
    <View style={[styles.circle, styles[variant]]}>
      {isLoading ? <Spinner color={iconColor} /> : <Icon icon={icon} color={iconColor} />}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  circle: {
    width: theme.sizes.touchTarget,
    height: theme.sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: theme.radii.pill,
  },
  surface: { backgroundColor: theme.colors.surface },
  raised: { backgroundColor: theme.colors.surfaceRaised },
  plain: {},
  artwork: { backgroundColor: theme.colors.artworkControl, borderWidth: 1, borderColor: theme.colors.artworkBorder },
}));
