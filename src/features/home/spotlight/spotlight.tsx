import type { LibraryTitle } from '@media-control/services/model/media-server';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';

import { useIsWide } from '@/ui/theme/use-is-wide';
import { useScreenInset } from '@/ui/theme/use-screen-inset';

import { SpotlightPager } from './spotlight-pager';
import { SpotlightSkeleton } from './spotlight-skeleton';
import { useSpotlightMetrics } from './use-spotlight-metrics';

/** The artwork at the top of Home, or its skeleton while `titles` is empty. Place it inside the screen's inset. */
export function Spotlight({ titles }: { titles: LibraryTitle[] }): ReactNode {
  const { isDark } = useUnistyles().theme;
  const inset = useScreenInset();
  const isWide = useIsWide();
  const { width } = useSpotlightMetrics();

  return (
    <View style={[styles.frame(inset), isDark ? styles.onDarkScreen : styles.onLightScreen(isWide)]}>
      {/* After a resize, the old scroll offset would lie between two pages. */}
      {titles.length === 0 ? <SpotlightSkeleton /> : <SpotlightPager key={width} titles={titles} />}
    </View>
  );
}

// The artwork fades into a dark screen. On a light one the spotlight stays dark, so it has a visible edge.
const styles = StyleSheet.create((theme) => ({
  frame: (inset: number) => ({ overflow: 'hidden', marginHorizontal: -inset }),
  onDarkScreen: { marginBottom: -theme.spacing.md },
  onLightScreen: (isWide: boolean) => ({
    marginBottom: isWide ? theme.spacing.sm : 0,
    borderBottomLeftRadius: isWide ? 0 : theme.radii.sheet,
    borderBottomRightRadius: isWide ? 0 : theme.radii.sheet,
    borderCurve: 'continuous',
    backgroundColor: theme.colors.artworkScrim,
  }),
}));
