import type { LogLine } from '@media-control/services/model/container-host';
import type { ReactNode } from 'react';

import { useRuntime } from '@/connections/runtime-context';
import { useI18n } from '@/i18n/use-i18n';
import { MenuButton } from '@/ui/components/controls/menu-button';
import { showToast } from '@/ui/components/feedback/show-toast';

import { formatLogFile } from './log-text';

interface LogMenuProps {
  containerName: string;
  hasLines: boolean;
  /** A function, because a new list five times a second would rebuild the native menu while it is open. */
  getLines: () => LogLine[];
  hasTimestamps: boolean;
  onTimestampsChange: (hasTimestamps: boolean) => void;
}

export function LogMenu({
  containerName,
  hasLines,
  getLines,
  hasTimestamps,
  onTimestampsChange,
}: LogMenuProps): ReactNode {
  const { shareTextFile } = useRuntime().platform;
  const { formatMessage } = useI18n();

  function shareLog(): void {
    shareTextFile({ fileName: `${containerName}.log`, mimeType: 'text/plain', text: formatLogFile(getLines()) }).catch(
      () => showToast({ kind: 'error', title: formatMessage('containers.log.shareFailed') }),
    );
  }

  return (
    <MenuButton
      label={formatMessage('common.moreActions')}
      items={[
        { label: formatMessage('containers.log.share'), isDisabled: !hasLines, onSelect: shareLog },
        {
          label: formatMessage(hasTimestamps ? 'containers.log.hideTimes' : 'containers.log.showTimes'),
          onSelect: () => onTimestampsChange(!hasTimestamps),
        },
      ]}
    />
  );
}
