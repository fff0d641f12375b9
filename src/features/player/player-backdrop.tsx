import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useImageSource } from '@/connections/image-source';
import { CoverImage } from '@/ui/components/media/cover-image';

import { FadeLayer } from './fade-layer';
import { hasLocalPicture } from './session/playback-state';
import { usePlaybackState } from './session-context';

const BLUR_RADIUS = 40;

/** The item's artwork, which covers the video whenever this device has no picture to show. */
export function PlayerBackdrop(): ReactNode {
  const source = useImageSource(usePlaybackState(({ item }) => item?.thumbnail));
  const hasPicture = usePlaybackState(hasLocalPicture);

  if (hasPicture) {
    return null;
  }
  return (
    <FadeLayer>
      <View aria-hidden style={styles.backdrop}>
        <CoverImage source={source} fallback={null} blurRadius={BLUR_RADIUS} />
        <View style={styles.scrim} />
      </View>
    </FadeLayer>
  );
}

const styles = StyleSheet.create((theme) => ({
  backdrop: { flex: 1, backgroundColor: theme.colors.videoBackground },
  scrim: { flex: 1, backgroundColor: theme.colors.artworkControl },
}));
