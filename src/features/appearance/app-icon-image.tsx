import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { AppIconName } from '@/platform/app-icons/app-icons';
import { CoverImage } from '@/ui/components/media/cover-image';
import auroraThumbnail from '@assets/app/aurora/thumbnail.png';
import daylightThumbnail from '@assets/app/daylight/thumbnail.png';
import sunsetThumbnail from '@assets/app/sunset/thumbnail.png';
import midnightThumbnail from '@assets/app/thumbnail.png';

const THUMBNAILS: Record<AppIconName, number> = {
  Midnight: midnightThumbnail,
  Daylight: daylightThumbnail,
  Sunset: sunsetThumbnail,
  Aurora: auroraThumbnail,
};

export function AppIconImage({ name, size }: { name: AppIconName; size: number }): ReactNode {
  return (
    <View aria-hidden style={styles.frame(size)}>
      <CoverImage source={THUMBNAILS[name]} fallback={null} />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  frame: (size: number) => ({
    width: size,
    height: size,
    overflow: 'hidden',
    borderRadius: size / 4,
    borderCurve: 'continuous',
    borderWidth: 1,
    borderColor: theme.colors.separator,
  }),
}));
