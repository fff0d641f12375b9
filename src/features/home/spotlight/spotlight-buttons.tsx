import type { LibraryTitle } from '@media-control/services/model/media-server';
import { useRouter } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { getPlayerHref } from '@/features/titles/player-link';
import { useOpenTitle } from '@/features/titles/use-open-title';
import { useI18n } from '@/i18n/use-i18n';
import { Button } from '@/ui/components/controls/button';
import { IconButton } from '@/ui/components/controls/icon-button';
import { joinLabels } from '@/ui/components/join-labels';
import { useIsWide } from '@/ui/theme/use-is-wide';

import { SPOTLIGHT_BUTTON_WIDTH } from './spotlight-layout';
import { useSpotlightLink } from './use-spotlight-link';

export function SpotlightButtons({ title, isShown }: { title: LibraryTitle; isShown: boolean }): ReactNode {
  const router = useRouter();
  const { formatMessage } = useI18n();
  const isWide = useIsWide();
  const openTitle = useOpenTitle();
  const playerLink = useSpotlightLink(title, { isShown });
  const detailsLabel = formatMessage('home.spotlight.details');
  const detailsName = joinLabels([detailsLabel, title.name]);

  return (
    <View style={styles.row}>
      <Button
        variant="artworkPrimary"
        icon={Play}
        isIconFilled
        label={formatMessage('player.play')}
        aria-label={formatMessage('player.playItem', { name: title.name })}
        onPress={() => router.push(getPlayerHref(playerLink))}
        style={styles.playButton}
      />
      {isWide ? (
        <Button
          variant="artworkSecondary"
          label={detailsLabel}
          aria-label={detailsName}
          onPress={() => openTitle(title)}
        />
      ) : (
        <IconButton variant="artwork" icon={Info} label={detailsName} onPress={() => openTitle(title)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: theme.spacing.md, marginTop: { compact: 10, wide: 14 } },
  playButton: { flexShrink: 1, minWidth: SPOTLIGHT_BUTTON_WIDTH },
}));
