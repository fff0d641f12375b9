import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatItemNumber } from '@/features/titles/format-item-number';
import { joinDetails } from '@/i18n/join-details';
import { useI18n } from '@/i18n/use-i18n';
import { Text } from '@/ui/components/text';

import { usePlaybackState } from '../session-context';
import { usePlayerLayout } from '../use-player-layout';

export function ItemTitle(): ReactNode {
  const i18n = useI18n();
  const { isWide } = usePlayerLayout();
  const item = usePlaybackState((state) => state.item);

  return (
    item && (
      <View>
        <Text role="heading" variant="heading" color="onArtwork" numberOfLines={isWide ? 1 : 2}>
          {item.titleName}
        </Text>
        {item.episode && (
          <Text variant="caption" color="onArtworkSecondary" numberOfLines={1}>
            {joinDetails([formatItemNumber(item, i18n), item.episode.name])}
          </Text>
        )}
      </View>
    )
  );
}
