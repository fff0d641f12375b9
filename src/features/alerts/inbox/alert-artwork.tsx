import type { Alert } from '@media-control/companion-protocol/alerts';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { TitleArtwork } from '@/features/titles/title-artwork';
import { Icon } from '@/ui/components/icon';
import { IconTile } from '@/ui/components/status/icon-tile';
import { type Tone, toneColorNames } from '@/ui/theme/themes';

import { ALERT_STYLES } from '../alert-styles';
import { useAlertTitle } from './use-alert-title';

const ARTWORK_WIDTH = 40;
const MARK_SIZE = 22;

/** The subject's poster with a mark for the event, or the event's icon alone. */
export function AlertArtwork({ alert }: { alert: Alert }): ReactNode {
  const { icon, tone } = ALERT_STYLES[alert.event];
  const media = 'media' in alert ? alert.media : undefined;
  const poster = useAlertTitle(alert)?.poster;

  if (!media) {
    return <IconTile icon={icon} tone={tone} size={ARTWORK_WIDTH} />;
  }
  return (
    <View style={styles.poster}>
      <TitleArtwork image={poster} shape="poster" width={ARTWORK_WIDTH} />
      <View style={styles.mark(tone)}>
        <Icon icon={icon} size={11} color="onAccent" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  poster: { width: ARTWORK_WIDTH },
  mark: (tone: Tone) => ({
    position: 'absolute',
    right: -6,
    bottom: -6,
    alignItems: 'center',
    justifyContent: 'center',
    width: MARK_SIZE,
    height: MARK_SIZE,
    borderWidth: 2,
    borderRadius: theme.radii.pill,
    borderColor: theme.colors.surface,
    backgroundColor: theme.colors[toneColorNames[tone]],
  }),
}));
