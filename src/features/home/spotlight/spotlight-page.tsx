import type { LibraryTitle } from '@media-control/services/model/media-server';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';

import { TitleArtwork } from '@/features/titles/title-artwork';
import { useOpenTitle } from '@/features/titles/use-open-title';
import { useI18n } from '@/i18n/use-i18n';
import { Button } from '@/ui/components/controls/button';
import { joinLabels } from '@/ui/components/join-labels';
import { Scrim } from '@/ui/components/media/scrim';
import { Text } from '@/ui/components/text';
import { useIsWide } from '@/ui/theme/use-is-wide';
import { useNowMs } from '@/ui/use-now-ms';

import { SPOTLIGHT_BUTTON_WIDTH, SpotlightLayout } from './spotlight-layout';
import { formatSpotlightDetails } from './spotlight-titles';

export function SpotlightPage({ title }: { title: LibraryTitle }): ReactNode {
  const i18n = useI18n();
  const isWide = useIsWide();
  const nowMs = useNowMs();
  const openTitle = useOpenTitle();
  const align = isWide ? undefined : 'center';
  const actionLabel = i18n.formatMessage('home.spotlight.details');

  return (
    <SpotlightLayout background={<Backdrop title={title} />}>
      <Text role="heading" variant={isWide ? 'display' : 'title'} color="onArtwork" align={align} numberOfLines={2}>
        {title.name}
      </Text>
      <Text variant="caption" color="onArtworkSecondary" align={align}>
        {formatSpotlightDetails(title, nowMs, i18n)}
      </Text>
      {isWide && title.tagline !== undefined && (
        <Text color="onArtwork" numberOfLines={2} style={styles.tagline}>
          {title.tagline}
        </Text>
      )}
      <Button
        variant="artworkPrimary"
        icon={Info}
        label={actionLabel}
        aria-label={joinLabels([actionLabel, title.name])}
        onPress={() => openTitle(title)}
        style={styles.button}
      />
    </SpotlightLayout>
  );
}

function Backdrop({ title }: { title: LibraryTitle }): ReactNode {
  const isWide = useIsWide();
  const color = useUnistyles().theme.isDark ? 'background' : 'artworkScrim';

  return (
    <TitleArtwork shape="fill" image={title.backdrop} style={styles.backdrop}>
      {isWide ? <Scrim edge="left" extent="75%" opacity={0.8} /> : <Scrim edge="top" extent="28%" opacity={0.7} />}
      <Scrim color={color} extent={isWide ? '70%' : '58%'} />
    </TitleArtwork>
  );
}

const styles = StyleSheet.create((theme) => ({
  backdrop: { backgroundColor: theme.colors.artworkScrim },
  tagline: { marginTop: theme.spacing.xs },
  button: { minWidth: SPOTLIGHT_BUTTON_WIDTH, marginTop: { compact: 10, wide: 14 } },
}));
