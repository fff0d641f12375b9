import type { Alert } from '@media-control/companion-protocol/alerts';
import type { ImageReference } from '@media-control/services/model/image';
import type { TitleIdentity } from '@media-control/services/model/title';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { managedTitleQuery } from '@/connections/queries/library-manager-queries';
import { catalogTitleQuery } from '@/connections/queries/request-manager-queries';
import { useTargetQueries } from '@/connections/queries/use-service-query';
import { hasCapability, useService } from '@/connections/use-services';
import { TitleArtwork } from '@/features/titles/title-artwork';
import { useI18n } from '@/i18n/use-i18n';
import { Icon } from '@/ui/components/icon';
import { IconTile } from '@/ui/components/status/icon-tile';
import { type Tone, toneColorNames } from '@/ui/theme/themes';

import { ALERT_STYLES } from '../alert-styles';

const ARTWORK_WIDTH = 40;
const MARK_SIZE = 22;

/** An alert carries no image, so the poster comes from the service that raised it. */
function usePoster(serviceId: string | undefined, media: TitleIdentity | undefined): ImageReference | undefined {
  const service = useService(serviceId);
  const language = useI18n().locale;
  const reference = media?.tmdbId && { mediaType: media.mediaType, tmdbId: media.tmdbId, language };
  const [managerResult] = useTargetQueries(
    managedTitleQuery,
    service && media && hasCapability(service, 'libraryManager') ? [{ service, parameters: media }] : [],
  );
  const [catalogResult] = useTargetQueries(
    catalogTitleQuery,
    service && reference && hasCapability(service, 'requestManager') ? [{ service, parameters: reference }] : [],
  );
  return (managerResult ?? catalogResult)?.data?.poster;
}

/** The subject's poster with a mark for the event, or the event's icon alone. */
export function AlertArtwork({ alert }: { alert: Alert }): ReactNode {
  const { icon, tone } = ALERT_STYLES[alert.event];
  const media = 'media' in alert ? alert.media : undefined;
  const poster = usePoster(alert.serviceId, media);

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
