import {
  ALBUM_SELECTIONS,
  type ArtistAddChoices,
  type ArtistAddOptions,
} from '@media-control/services/model/music-manager';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import type { ReactNode } from 'react';

import { useI18n } from '@/i18n/use-i18n';
import { Footnote } from '@/ui/components/lists/footnote';
import { ListGroup } from '@/ui/components/lists/list-group';
import { PickerRow } from '@/ui/components/lists/picker-row';

interface OptionPickersProps {
  choices: ArtistAddChoices;
  options: ArtistAddOptions;
  onChange: (change: Partial<ArtistAddOptions>) => void;
}

export function OptionPickers({
  choices: { qualityProfiles, rootFolders },
  options,
  onChange,
}: OptionPickersProps): ReactNode {
  const { formatMessage, formatBytes } = useI18n();
  const freeBytes = rootFolders.find(({ path }) => path === options.rootFolderPath)?.freeBytes;

  return (
    <>
      <ListGroup>
        <PickerRow
          title={formatMessage('music.add.albums')}
          options={ALBUM_SELECTIONS.map((value) => ({ value, label: formatMessage(`music.add.albums.${value}`) }))}
          value={options.monitoredAlbums}
          onChange={(monitoredAlbums) => onChange({ monitoredAlbums })}
        />
        <PickerRow
          title={formatMessage('requestSheet.quality')}
          options={qualityProfiles.map(({ id, name }) => ({ value: id, label: name }))}
          value={options.qualityProfileId}
          onChange={(qualityProfileId) => onChange({ qualityProfileId })}
        />
        <PickerRow
          title={formatMessage('requestSheet.folder')}
          options={rootFolders.map(({ path }) => ({ value: path, label: path }))}
          value={options.rootFolderPath}
          isDisabled={rootFolders.length === 1}
          onChange={(rootFolderPath) => onChange({ rootFolderPath })}
        />
      </ListGroup>
      {freeBytes !== undefined && (
        <Footnote icon={HardDrive}>
          {formatMessage('requestSheet.freeSpace', { size: formatBytes(freeBytes) })}
        </Footnote>
      )}
    </>
  );
}
