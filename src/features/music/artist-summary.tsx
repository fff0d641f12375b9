import type { Artist } from '@media-control/services/model/music-manager';
import Music from 'lucide-react-native/icons/music';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { Service } from '@/database/schema/services';
import { WriteBlockNote } from '@/features/service-state/write-block-note';
import { TitleArtwork } from '@/features/titles/title-artwork';
import { joinDetails } from '@/i18n/join-details';
import { useI18n } from '@/i18n/use-i18n';
import { Button } from '@/ui/components/controls/button';
import { Columns } from '@/ui/components/layout/columns';
import { ListGroup } from '@/ui/components/lists/list-group';
import { SwitchRow } from '@/ui/components/lists/switch-row';
import { ProgressBar } from '@/ui/components/status/progress-bar';
import { Text } from '@/ui/components/text';

import { describeArtist } from './describe-artist';
import { hasMissingTracks } from './filter-artists';
import { useMusicActions } from './use-music-actions';

const PORTRAIT_WIDTH = 124;

interface ArtistSummaryProps {
  service: Service;
  artist: Artist;
  readAtMs: number;
}

export function ArtistSummary({ service, artist, readAtMs }: ArtistSummaryProps): ReactNode {
  const { id, name, isMonitored } = artist;
  const { formatMessage } = useI18n();
  const actions = useMusicActions({ service, item: { kind: 'artist', id }, name, isMonitored, readAtMs });

  return (
    <Columns
      primary={<ArtistHeading artist={artist} />}
      secondary={
        <>
          {hasMissingTracks(artist) && (
            <Button
              icon={Search}
              label={formatMessage('music.searchMissing')}
              isLoading={actions.isSearching}
              isDisabled={actions.isBlocked}
              onPress={actions.startSearch}
            />
          )}
          <ListGroup>
            <SwitchRow
              title={formatMessage('music.monitored')}
              subtitle={formatMessage('music.monitoredHint')}
              value={actions.isMonitored}
              isDisabled={actions.isBlocked}
              onValueChange={actions.setMonitored}
            />
          </ListGroup>
          <WriteBlockNote service={service} />
        </>
      }
    />
  );
}

function ArtistHeading({ artist }: { artist: Artist }): ReactNode {
  const { name, portrait, trackCount, fileCount, sizeBytes } = artist;
  const { formatMessage, formatBytes } = useI18n();
  const description = describeArtist(artist);
  const trackProgress = formatMessage('music.trackProgress', { fileCount, count: trackCount });

  return (
    <View style={styles.heading}>
      <TitleArtwork image={portrait} shape="square" placeholderIcon={Music} width={PORTRAIT_WIDTH} />
      <View style={styles.facts}>
        <Text variant="title">{name}</Text>
        {description !== undefined && <Text color="textSecondary">{description}</Text>}
        {trackCount > 0 && (
          <>
            <ProgressBar
              label={trackProgress}
              progress={fileCount / trackCount}
              tone={hasMissingTracks(artist) ? 'accent' : 'success'}
            />
            <Text variant="caption" color="textSecondary">
              {joinDetails([trackProgress, formatBytes(sizeBytes)])}
            </Text>
          </>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  heading: { flexDirection: 'row', alignItems: 'center', gap: theme.spacing.lg },
  facts: { flex: 1, gap: theme.spacing.sm },
}));
