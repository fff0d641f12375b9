import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Skeleton } from '@/ui/components/feedback/skeleton';

import { SPOTLIGHT_BUTTON_WIDTH, SpotlightLayout } from './spotlight-layout';

export function SpotlightSkeleton(): ReactNode {
  return (
    <SpotlightLayout>
      <Skeleton style={styles.blocks}>
        <View style={styles.block(230, 26)} />
        <View style={styles.block(260, 12)} />
        <View style={styles.block(SPOTLIGHT_BUTTON_WIDTH, 50)} />
      </Skeleton>
    </SpotlightLayout>
  );
}

const styles = StyleSheet.create((theme) => ({
  blocks: { alignItems: { compact: 'center', wide: 'flex-start' }, gap: 14 },
  // The spotlight is dark in every theme, where SkeletonBlock follows the theme.
  block: (width: number, height: number) => ({
    width,
    height,
    borderRadius: theme.radii.pill,
    backgroundColor: theme.colors.artworkBorder,
  }),
}));
