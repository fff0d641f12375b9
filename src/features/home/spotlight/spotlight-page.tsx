import type { LibraryTitle } from '@media-control/services/model/media-server';
import type { ReactNode } from 'react';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';

import { TitleArtwork } from '@/features/titles/title-artwork';
import { useI18n } from '@/i18n/use-i18n';
import { Scrim } from '@/ui/components/media/scrim';
import { Text } from '@/ui/components/text';
import { useIsWide } from '@/ui/theme/use-is-wide';
import { useNowMs } from '@/ui/use-now-ms';

import { SpotlightButtons } from './spotlight-buttons';
import { SpotlightLayout } from './spotlight-layout';
import { formatSpotlightDetails } from './spotlight-titles';

export function SpotlightPage({ title, isShown }: { title: LibraryTitle; isShown: boolean }): ReactNode {
  const i18n = useI18n();
  const isWide = useIsWide();
  const nowMs = useNowMs();
  const align = isWide ? undefined : 'center';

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
      <SpotlightButtons title={title} isShown={isShown} />
    </SpotlightLayout>
  );
}

function Backdrop({ title }: { title: LibraryTitle }): ReactNode {
  const isWide = useIsWide();
  const color = useUnistyles().theme.isDark ? 'background' : 'artworkScrim';

  return (
    <TitleArtwork shape="hero" image={title.backdrop} style={styles.backdrop}>
      {isWide ? <Scrim edge="left" extent="75%" opacity={0.8} /> : <Scrim edge="top" extent="28%" opacity={0.7} />}
      <Scrim color={color} extent="58%" />
    </TitleArtwork>
  );
}

const styles = StyleSheet.create((theme) => ({
  backdrop: { backgroundColor: theme.colors.artworkScrim },
  tagline: { marginTop: theme.spacing.xs },
}));
