import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Icon } from '../icon';

/** Centred in an `Artwork` that plays when it is pressed. */
export function PlayBadge(): ReactNode {
  return (
    <View style={styles.badge}>
      <Icon icon={Play} size={12} color="onArtwork" isFilled />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  badge: {
    margin: 'auto',
    padding: theme.spacing.sm,
    borderWidth: 1,
    borderColor: theme.colors.artworkBorder,
    borderRadius: theme.radii.pill,
    backgroundColor: theme.colors.artworkControl,
  },
}));
