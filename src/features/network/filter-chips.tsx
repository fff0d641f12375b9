import type { NetworkDevice } from '@media-control/services/model/network-controller';
import type { ReactNode } from 'react';

import { useI18n } from '@/i18n/use-i18n';
import { Chip } from '@/ui/components/controls/chip';
import { ChipRow } from '@/ui/components/controls/chip-row';

import { type DeviceFilter, filterDevices, listFilters } from './device-filters';

interface FilterChipsProps {
  devices: NetworkDevice[];
  value: DeviceFilter;
  onChange: (filter: DeviceFilter) => void;
}

export function FilterChips({ devices, value, onChange }: FilterChipsProps): ReactNode {
  const { formatMessage } = useI18n();

  return (
    <ChipRow>
      {listFilters(devices, value).map((filter) => (
        <Chip
          key={filter}
          label={formatMessage(filter === 'all' ? 'common.all' : `network.filter.${filter}`)}
          count={filter === 'online' || filter === 'offline' ? filterDevices(devices, filter).length : undefined}
          isSelected={filter === value}
          onPress={() => onChange(filter)}
        />
      ))}
    </ChipRow>
  );
}
