import type { Artist } from '@media-control/services/model/music-manager';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';

import type { Service } from '@/database/schema/services';
import { WriteBlockNote } from '@/features/service-state/write-block-note';
import { useI18n } from '@/i18n/use-i18n';
import { Button } from '@/ui/components/controls/button';
import { ListGroup } from '@/ui/components/lists/list-group';
import { SwitchRow } from '@/ui/components/lists/switch-row';
import { CaptionedProgress } from '@/ui/components/status/captioned-progress';

import { hasMissingTracks } from './filter-artists';
import { useMusicActions } from './use-music-actions';

interface ArtistControlsProps {
  service: Service;
  artist: Artist;
  readAtMs: number;
}

export function ArtistControls({ service, artist, readAtMs }: ArtistControlsProps): ReactNode {
  const { id, name, isMonitored, trackCount, fileCount } = artist;
  const { formatMessage } = useI18n();
  const actions = useMusicActions({ service, item: { kind: 'artist', id }, name, isMonitored, readAtMs });

  return (
    <>
      {trackCount > 0 && (
        <CaptionedProgress
          caption={formatMessage('music.trackProgress', { fileCount, count: trackCount })}
          progress={fileCount / trackCount}
        />
      )}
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
  );
}
