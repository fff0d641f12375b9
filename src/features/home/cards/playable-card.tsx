import type { PlayableItem } from '@media-control/services/model/media-server';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { useImageSource } from '@/connections/image-source';
import { useI18n } from '@/i18n/use-i18n';
import { BackdropCard } from '@/ui/components/media/backdrop-card';

import { formatPlayableDetails, getPlayableItemHref, getWatchProgress } from './playable-item';

export function PlayableCard({ item }: { item: PlayableItem }): ReactNode {
  const router = useRouter();
  const i18n = useI18n();
  const source = useImageSource(item.thumbnail);

  return (
    <BackdropCard
      source={source}
      title={item.titleName}
      subtitle={formatPlayableDetails(item, i18n)}
      progress={getWatchProgress(item)}
      onPress={() => router.push(getPlayableItemHref(item))}
    />
  );
}
