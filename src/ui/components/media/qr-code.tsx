import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';
import { encode } from 'uqr';

/** The capacity of the largest symbol at error correction level L. */
export const MAX_QR_CODE_BYTES = 2953;

const QUIET_ZONE_MODULE_COUNT = 4;

/** Dark on light in every theme, because many scanners cannot read an inverted code. `label` is the accessible name. */
export function QrCode({ text, label }: { text: string; label: string }): ReactNode {
  const { theme } = useUnistyles();
  const { data: rows, size } = encode(text, { ecc: 'L', border: QUIET_ZONE_MODULE_COUNT });
  const path = rows.flatMap((row, y) => row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : ''))).join('');

  return (
    <View accessible role="img" aria-label={label} accessibilityIgnoresInvertColors style={styles.code}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${size} ${size}`}>
        <Path d={path} fill={theme.colors.artworkScrim} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  code: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 400,
    aspectRatio: 1,
    borderRadius: theme.radii.backdrop,
    backgroundColor: theme.colors.onArtwork,
  },
}));
