import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useIsWide } from '@/ui/theme/use-is-wide';

import { useSpotlightMetrics } from './use-spotlight-metrics';

export const SPOTLIGHT_BUTTON_WIDTH = 170;
const MAX_WIDE_CAPTION_WIDTH = 500;

/** One page of the spotlight: `children` form the caption at the bottom of `background`. */
export function SpotlightLayout({ background, children }: { background?: ReactNode; children: ReactNode }): ReactNode {
  const { width, minHeight, headerInset } = useSpotlightMetrics();
  const isWide = useIsWide();

  return (
    <View style={[styles.page, { width, minHeight, paddingTop: headerInset }]}>
      {background}
      <View style={[styles.caption, isWide ? styles.wideCaption : styles.compactCaption]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  page: { justifyContent: 'flex-end', paddingHorizontal: theme.screenInset },
  caption: { gap: theme.spacing.xs },
  compactCaption: { alignItems: 'center', paddingBottom: theme.spacing.xxl },
  wideCaption: { alignItems: 'flex-start', maxWidth: MAX_WIDE_CAPTION_WIDTH, paddingBottom: theme.spacing.xl },
}));
