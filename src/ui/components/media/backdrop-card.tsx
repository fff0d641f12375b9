import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { ProgressBar } from '../status/progress-bar';
import { ArtworkCard, type CardContentProps } from './artwork-card';
import { Scrim } from './scrim';

interface BackdropCardProps extends CardContentProps {
  /** The watched fraction, from 0 to 1. */
  progress?: number;
}

/** A 16:9 card for a title to resume. */
export function BackdropCard({ progress, ...contentProps }: BackdropCardProps): ReactNode {
  return (
    <ArtworkCard shape="backdrop" {...contentProps}>
      {progress !== undefined && (
        <>
          <Scrim extent="40%" opacity={0.55} />
          <View style={styles.progress}>
            <ProgressBar label={contentProps.title} progress={progress} isOverArtwork />
          </View>
        </>
      )}
    </ArtworkCard>
  );
}

const styles = StyleSheet.create({
  progress: { position: 'absolute', left: 10, right: 10, bottom: 9 },
});
