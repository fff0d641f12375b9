import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { ProgressBar } from '../status/progress-bar';
import { Scrim } from './scrim';

/** A bar along the bottom of its parent artwork. `progress` is from 0 to 1. */
export function ArtworkProgress({ label, progress }: { label: string; progress: number }): ReactNode {
  return (
    <>
      <Scrim extent="40%" opacity={0.55} />
      <View style={styles.progress}>
        <ProgressBar label={label} progress={progress} isOverArtwork />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  progress: { position: 'absolute', left: 10, right: 10, bottom: 9 },
});
