import SkipForward from 'lucide-react-native/icons/skip-forward';
import type { ReactNode } from 'react';

import { useI18n } from '@/i18n/use-i18n';
import { Button } from '@/ui/components/controls/button';

import { findActiveMarker } from '../session/timeline';
import { usePlaybackSession, usePlaybackState } from '../session-context';
import { NextEpisodeCard } from './next-episode-card';

/** The offer that belongs to the current position. It shows even while the controls are hidden. */
export function TimelinePrompt(): ReactNode {
  const { formatMessage } = useI18n();
  const { seekTo } = usePlaybackSession();
  const marker = usePlaybackState(findActiveMarker);
  const nextItem = usePlaybackState((state) => state.nextItem);
  const remainingSec = usePlaybackState(({ countdownEndSec, positionSec }) =>
    countdownEndSec === undefined ? undefined : Math.ceil(countdownEndSec - positionSec),
  );

  if (nextItem && remainingSec !== undefined) {
    return <NextEpisodeCard item={nextItem} remainingSec={remainingSec} />;
  }
  return (
    marker && (
      <Button
        variant="artworkPrimary"
        size="medium"
        icon={SkipForward}
        isIconFilled
        label={formatMessage(`player.skip.${marker.kind}`)}
        onPress={() => seekTo(marker.endSec)}
      />
    )
  );
}
