import type { ServiceType } from '@media-control/services/registry';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Text } from '@/ui/components/text';

import { SERVICE_BRANDS } from './service-brands';

const RADIUS_RATIO = 0.3;
const MARK_SIZE_RATIO = 0.6;
const LETTER_SIZE_RATIO = 0.64;

/** Hidden from screen readers: the service's name is always beside it. */
export function ServiceLogo({ type, size = 40 }: { type: ServiceType; size?: number }): ReactNode {
  const brand = SERVICE_BRANDS[type];
  const markSize = Math.round(size * MARK_SIZE_RATIO);

  return (
    <View aria-hidden style={styles.tile(brand.background, size)}>
      {'glyph' in brand ? (
        <Image source={brand.glyph} tintColor={brand.foreground} style={{ width: markSize, height: markSize }} />
      ) : (
        <View style={styles.disc(brand.foreground, markSize)}>
          <Text variant="heading" allowFontScaling={false} style={styles.letter(brand.background, markSize)}>
            {brand.monogram}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  tile: (backgroundColor: string, size: number) => ({
    width: size,
    height: size,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: size * RADIUS_RATIO,
    borderCurve: 'continuous',
    backgroundColor,
  }),
  disc: (backgroundColor: string, size: number) => ({
    width: size,
    height: size,
    alignItems: 'center',
    borderRadius: theme.radii.pill,
    backgroundColor,
  }),
  letter: (color: string, discSize: number) => ({
    color,
    fontSize: discSize * LETTER_SIZE_RATIO,
    lineHeight: discSize,
    letterSpacing: 0,
  }),
}));
