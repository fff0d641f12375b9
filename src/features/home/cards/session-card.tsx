import type { PlaybackSession } from '@media-control/services/model/media-server';
import { useRouter } from 'expo-router';
import Cpu from 'lucide-react-native/icons/cpu';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactNode } from 'react';

import { useImageSource } from '@/connections/image-source';
import { useServices } from '@/connections/use-services';
import { formatItemNumber } from '@/features/titles/format-item-number';
import { joinDetails } from '@/i18n/join-details';
import { useI18n } from '@/i18n/use-i18n';
import { BackdropCard } from '@/ui/components/media/backdrop-card';
import type { CardBadge } from '@/ui/components/media/corner-badge';

import { getPlayableItemHref, getWatchProgress } from './playable-item';

const PLAY_METHOD_BADGES: Record<PlaybackSession['playMethod'], Pick<CardBadge, 'icon' | 'tone'>> = {
  directPlay: { icon: Zap, tone: 'success' },
  directStream: { icon: Zap, tone: 'accent' },
  transcode: { icon: Cpu, tone: 'warning' },
};

export function SessionCard({ session }: { session: PlaybackSession }): ReactNode {
  const { item, viewerName, deviceName, isPaused, playMethod } = session;
  const router = useRouter();
  const i18n = useI18n();
  const source = useImageSource(item.thumbnail);
  // Title Detail cannot read a title from a watch tracker.
  const isFromTracker = useServices('watchTracker').some(({ id }) => id === item.serviceId);
  const href = isFromTracker
    ? { pathname: '/watch-history', params: { serviceId: item.serviceId } }
    : getPlayableItemHref(item);

  return (
    <BackdropCard
      source={source}
      title={joinDetails([item.titleName, formatItemNumber(item, i18n)])}
      subtitle={joinDetails([isPaused ? i18n.formatMessage('home.session.paused') : undefined, viewerName, deviceName])}
      badge={{
        ...PLAY_METHOD_BADGES[playMethod],
        label: i18n.formatMessage(`home.session.${playMethod}`),
        isLabelVisible: true,
      }}
      progress={getWatchProgress(item)}
      onPress={() => router.push(href)}
    />
  );
}
