import SkipForward from 'lucide-react-native/icons/skip-forward';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useI18n } from '@/i18n/use-i18n';
import { Button } from '@/ui/components/controls/button';
import { sizes, spacing } from '@/ui/theme/tokens';

import { findActiveMarker } from '../session/timeline';
import { usePlaybackSession, usePlaybackState } from '../session-context';
import { usePlayerLayout } from '../use-player-layout';
import { NextEpisodeCard } from './next-episode-card';

/** The offer that belongs to the current position. It shows even while the controls are hidden. */
export function TimelinePrompt({ bottomOffset }: { bottomOffset: number }): ReactNode {
  const { formatMessage } = useI18n();
  const { margins, isLandscape, isLarge } = usePlayerLayout();
  const { seekTo } = usePlaybackSession();
  const marker = usePlaybackState(findActiveMarker);
  const nextItem = usePlaybackState((state) => state.nextItem);
  const remainingSec = usePlaybackState(({ countdownEndSec, positionSec }) =>
    countdownEndSec === undefined ? undefined : Math.ceil(countdownEndSec - positionSec),
  );

  const aboveBottomBar = { right: margins.right, bottom: margins.bottom + bottomOffset + spacing.md };
  const belowTopBar = { right: margins.right, top: margins.top + sizes.touchTarget + spacing.xs };

  if (nextItem && remainingSec !== undefined) {
    // On a phone in landscape, a card above the bottom bar would cover the transport buttons.
    return (
      <View style={[styles.prompt, isLandscape && !isLarge ? belowTopBar : aboveBottomBar]}>
        <NextEpisodeCard item={nextItem} remainingSec={remainingSec} />
      </View>
    );
  }
  return (
    marker && (
      <View style={[styles.prompt, aboveBottomBar]}>
        <Button
          variant="artworkPrimary"
          size="medium"
          icon={SkipForward}
          isIconFilled
          label={formatMessage(`player.skip.${marker.kind}`)}
          onPress={() => seekTo(marker.endSec)}
        />
      </View>
    )
  );
}

const styles = StyleSheet.create({
  prompt: { position: 'absolute' },
});
