import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';

import { Text } from '@/ui/components/text';

// The mask extends beyond the view box, so that it covers a frame of any aspect ratio.
const MASK_PATH = 'M-200-200H300V300H-200Z M27 13H73a8 8 0 0 1 8 8V67a8 8 0 0 1-8 8H27a8 8 0 0 1-8-8V21a8 8 0 0 1 8-8Z';
const CORNERS_PATH =
  'M19 28v-7a8 8 0 0 1 8-8h7 M66 13h7a8 8 0 0 1 8 8v7 M81 60v7a8 8 0 0 1-8 8h-7 M34 75h-7a8 8 0 0 1-8-8v-7';

interface ViewfinderProps {
  hint: string;
  hasError: boolean;
  /** The camera's picture. */
  children: ReactNode;
}

export function Viewfinder({ hint, hasError, children }: ViewfinderProps): ReactNode {
  const { colors } = useUnistyles().theme;
  const cornerColor = hasError ? colors.artworkDanger : colors.artworkAccent;

  return (
    <View style={styles.frame}>
      {children}
      <View aria-hidden style={styles.overlay}>
        <Svg width="100%" height="100%" viewBox="0 0 100 100">
          <Path d={MASK_PATH} fill={colors.videoBackground} fillOpacity={0.45} fillRule="evenodd" />
          <Path d={CORNERS_PATH} fill="none" stroke={cornerColor} strokeWidth={1.25} strokeLinecap="round" />
        </Svg>
      </View>
      <View style={styles.hint}>
        <Text variant="captionStrong" color="onArtwork" align="center">
          {hint}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  frame: {
    aspectRatio: { compact: 1, wide: 1.5 },
    overflow: 'hidden',
    borderRadius: theme.radii.sheet,
    borderCurve: 'continuous',
    backgroundColor: theme.colors.videoBackground,
  },
  overlay: { position: 'absolute', inset: 0 },
  hint: {
    position: 'absolute',
    bottom: '7%',
    alignSelf: 'center',
    maxWidth: '90%',
    paddingHorizontal: theme.spacing.lg,
    paddingVertical: theme.spacing.sm,
    borderRadius: theme.radii.card,
    backgroundColor: theme.colors.artworkBadge,
  },
}));
