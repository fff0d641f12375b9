import type { PlayableItem } from '@media-control/services/model/media-server';
import { useRouter } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useImageSource } from '@/connections/image-source';
import { getPlayerHref } from '@/features/titles/player-link';
import { useI18n } from '@/i18n/use-i18n';
import { Pressable } from '@/ui/components/controls/pressable';
import { Icon } from '@/ui/components/icon';
import { joinLabels } from '@/ui/components/join-labels';
import { BackdropCard } from '@/ui/components/media/backdrop-card';

import { formatPlayableDetails, getPlayableItemHref, getWatchProgress } from './playable-item';

/** The card plays `item`, and its corner button opens the title. */
export function PlayableCard({ item }: { item: PlayableItem }): ReactNode {
  const router = useRouter();
  const i18n = useI18n();
  const source = useImageSource(item.thumbnail);

  return (
    <View>
      <BackdropCard
        source={source}
        title={item.titleName}
        subtitle={formatPlayableDetails(item, i18n)}
        progress={getWatchProgress(item)}
        onPress={() => router.push(getPlayerHref(item))}
      />
      <Pressable
        aria-label={joinLabels([i18n.formatMessage('home.spotlight.details'), item.titleName])}
        onPress={() => router.push(getPlayableItemHref(item))}
        style={styles.detailsButton}
      >
        <View style={styles.detailsCircle}>
          <Icon icon={Info} size={18} color="onArtwork" />
        </View>
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  detailsButton: { position: 'absolute', top: 0, right: 0, padding: theme.spacing.sm, borderRadius: theme.radii.pill },
  detailsCircle: { padding: 5, borderRadius: theme.radii.pill, backgroundColor: theme.colors.artworkControl },
}));
