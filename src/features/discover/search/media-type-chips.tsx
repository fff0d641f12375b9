import type { MediaType } from '@media-control/services/model/title';
import type { ReactNode } from 'react';

import { useI18n } from '@/i18n/use-i18n';
import { Chip } from '@/ui/components/controls/chip';
import { ChipRow } from '@/ui/components/controls/chip-row';

export type MediaTypeFilter = MediaType | 'all';

const FILTERS: MediaTypeFilter[] = ['all', 'movie', 'tv'];

interface MediaTypeChipsProps {
  value: MediaTypeFilter;
  onChange: (value: MediaTypeFilter) => void;
}

export function MediaTypeChips({ value, onChange }: MediaTypeChipsProps): ReactNode {
  const { formatMessage } = useI18n();

  return (
    <ChipRow>
      {FILTERS.map((filter) => (
        <Chip
          key={filter}
          label={formatMessage(filter === 'all' ? 'common.all' : `mediaType.plural.${filter}`)}
          isSelected={filter === value}
          onPress={() => onChange(filter)}
        />
      ))}
    </ChipRow>
  );
}
