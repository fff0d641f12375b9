import type { ReactNode } from 'react';

import { useIndexedServices } from '@/connections/title-index/use-indexed-services';
import { hasCapability } from '@/connections/use-services';
import { formatGenre } from '@/features/titles/format-genre';
import { sortByLabel } from '@/i18n/sort-by-label';
import { useI18n } from '@/i18n/use-i18n';
import { Chip } from '@/ui/components/controls/chip';
import { ChipRow } from '@/ui/components/controls/chip-row';
import { MenuChip } from '@/ui/components/controls/menu-chip';
import { createChoiceMenuItems, type SingleChoiceProps } from '@/ui/components/controls/options';

import type { LibraryFilters } from './filter-titles';

const MEDIA_TYPES = ['movie', 'tv'] as const;

/** Each filter is offered only when a service has the capability that reports its value. */
const STATE_FILTERS = [
  { name: 'isUnwatched', capability: 'mediaServer' },
  { name: 'isMissing', capability: 'libraryManager' },
  { name: 'isMonitored', capability: 'libraryManager' },
] as const;

interface FilterChipsProps {
  filters: LibraryFilters;
  genres: string[];
  onChange: (filters: LibraryFilters) => void;
}

export function FilterChips({ filters, genres, onChange }: FilterChipsProps): ReactNode {
  const { formatMessage, locale } = useI18n();
  const services = useIndexedServices();
  const stateFilters = STATE_FILTERS.filter(({ capability }) =>
    services.some((service) => hasCapability(service, capability)),
  );

  return (
    <ChipRow>
      {MEDIA_TYPES.map((mediaType) => (
        <Chip
          key={mediaType}
          label={formatMessage(`mediaType.plural.${mediaType}`)}
          isSelected={filters.mediaType === mediaType}
          onPress={() => onChange({ ...filters, mediaType: filters.mediaType === mediaType ? undefined : mediaType })}
        />
      ))}
      {stateFilters.map(({ name }) => (
        <Chip
          key={name}
          label={formatMessage(`library.filter.${name}`)}
          isSelected={filters[name] === true}
          onPress={() => onChange({ ...filters, [name]: !filters[name] })}
        />
      ))}
      <FilterMenu
        label={formatMessage('library.filter.genre')}
        unfilteredLabel={formatMessage('library.filter.allGenres')}
        options={sortByLabel(
          genres.map((genre) => ({ value: genre, label: formatGenre(genre, formatMessage) })),
          locale,
        )}
        value={filters.genre}
        onChange={(genre) => onChange({ ...filters, genre })}
      />
      {services.length > 1 && (
        <FilterMenu
          label={formatMessage('library.filter.server')}
          unfilteredLabel={formatMessage('library.filter.allServers')}
          options={services.map(({ id, name }) => ({ value: id, label: name }))}
          value={filters.serviceId}
          onChange={(serviceId) => onChange({ ...filters, serviceId })}
        />
      )}
    </ChipRow>
  );
}

interface FilterMenuProps extends SingleChoiceProps<string | undefined> {
  label: string;
  /** The label of the first item, which clears the filter. */
  unfilteredLabel: string;
}

function FilterMenu({ label, unfilteredLabel, options, value, onChange }: FilterMenuProps): ReactNode {
  const unfilteredOption = { value: undefined, label: unfilteredLabel };
  return (
    <MenuChip
      label={label}
      selectedLabel={options.find((option) => option.value === value)?.label}
      items={createChoiceMenuItems({ options: [unfilteredOption, ...options], value, onChange })}
    />
  );
}
