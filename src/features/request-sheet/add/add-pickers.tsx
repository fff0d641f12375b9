import HardDrive from 'lucide-react-native/icons/hard-drive';
import type { ReactNode } from 'react';

import type { Service } from '@/database/schema/services';
import { useI18n } from '@/i18n/use-i18n';
import { Footnote } from '@/ui/components/lists/footnote';
import { ListGroup } from '@/ui/components/lists/list-group';
import { PickerRow } from '@/ui/components/lists/picker-row';

import type { AddOptionsState } from './use-add-options';

interface AddPickersProps {
  managers: Service[];
  serviceId: string;
  optionsState: AddOptionsState;
  isServerLocked: boolean;
  onServiceChange: (serviceId: string) => void;
}

export function AddPickers({
  managers,
  serviceId,
  optionsState,
  isServerLocked,
  onServiceChange,
}: AddPickersProps): ReactNode {
  const { formatMessage, formatBytes } = useI18n();
  const { rootFolders, profiles, options, setOptions } = optionsState;
  const rootFolderOptions = rootFolders.map(({ path, freeBytes }) => ({
    value: path,
    label: path,
    detail:
      freeBytes === undefined ? undefined : formatMessage('requestSheet.freeSpace', { size: formatBytes(freeBytes) }),
  }));
  const freeSpace = rootFolderOptions.find(({ value }) => value === options?.rootFolderPath)?.detail;

  return (
    <>
      <ListGroup>
        <PickerRow
          title={formatMessage('requestSheet.server')}
          options={managers.map(({ id, name }) => ({ value: id, label: name }))}
          value={serviceId}
          isDisabled={isServerLocked || managers.length === 1}
          onChange={onServiceChange}
        />
        {options && (
          <PickerRow
            title={formatMessage('requestSheet.folder')}
            options={rootFolderOptions}
            value={options.rootFolderPath}
            onChange={(rootFolderPath) => setOptions({ ...options, rootFolderPath })}
          />
        )}
        {options && (
          <PickerRow
            title={formatMessage('requestSheet.quality')}
            options={profiles.map(({ id, name }) => ({ value: id, label: name }))}
            value={options.qualityProfileId}
            onChange={(qualityProfileId) => setOptions({ ...options, qualityProfileId })}
          />
        )}
      </ListGroup>
      {freeSpace !== undefined && <Footnote icon={HardDrive}>{freeSpace}</Footnote>}
    </>
  );
}
