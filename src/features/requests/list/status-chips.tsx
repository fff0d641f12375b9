import type { RequestStatus } from '@media-control/services/model/request-manager';
import type { ReactNode } from 'react';

import { useI18n } from '@/i18n/use-i18n';
import { Chip } from '@/ui/components/controls/chip';
import { ChipRow } from '@/ui/components/controls/chip-row';

import type { RequestItem } from './list-items';

const STATUSES: RequestStatus[] = ['pending', 'failed', 'approved', 'available', 'declined'];

interface StatusChipsProps {
  items: RequestItem[];
  selectedStatus: RequestStatus | undefined;
  onChange: (status: RequestStatus | undefined) => void;
}

export function StatusChips({ items, selectedStatus, onChange }: StatusChipsProps): ReactNode {
  const { formatMessage } = useI18n();
  const filters = STATUSES.map((status) => ({
    status,
    count: items.filter(({ request }) => request.status === status).length,
  })).filter(({ status, count }) => count > 0 || status === selectedStatus);

  return (
    <ChipRow>
      <Chip
        label={formatMessage('common.all')}
        isSelected={selectedStatus === undefined}
        onPress={() => onChange(undefined)}
      />
      {filters.map(({ status, count }) => (
        <Chip
          key={status}
          label={formatMessage(`requests.filter.${status}`)}
          count={count}
          isSelected={status === selectedStatus}
          onPress={() => onChange(status)}
        />
      ))}
    </ChipRow>
  );
}
