import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';

import { useI18n } from '@/i18n/use-i18n';
import { Chip } from '@/ui/components/controls/chip';
import { ChipRow } from '@/ui/components/controls/chip-row';
import { StateMessage } from '@/ui/components/feedback/state-message';
import { SearchField } from '@/ui/components/fields/search-field';

import { CONTAINER_FILTERS, type ContainerSelection } from './list-items';

interface SelectionControlsProps {
  selection: ContainerSelection;
  updateCount: number;
  hasMatches: boolean;
  onChange: (selection: ContainerSelection) => void;
}

export function SelectionControls({ selection, updateCount, hasMatches, onChange }: SelectionControlsProps): ReactNode {
  const { formatMessage } = useI18n();

  return (
    <>
      {selection.query !== undefined && (
        <SearchField
          autoFocus
          placeholder={formatMessage('containers.search.placeholder')}
          value={selection.query}
          onChangeText={(query) => onChange({ ...selection, query })}
        />
      )}
      <ChipRow>
        {CONTAINER_FILTERS.map((filter) => (
          <Chip
            key={filter}
            label={formatMessage(`containers.filter.${filter}`)}
            count={filter === 'updates' && updateCount > 0 ? updateCount : undefined}
            isSelected={filter === selection.filter}
            onPress={() => onChange({ ...selection, filter })}
          />
        ))}
      </ChipRow>
      {!hasMatches && (
        <StateMessage
          layout="card"
          icon={SearchX}
          title={formatMessage('containers.noMatch.title', { filter: selection.query ? 'all' : selection.filter })}
          message={formatMessage('containers.noMatch.message')}
          action={{ label: formatMessage('containers.showAll'), onPress: () => onChange({ filter: 'all' }) }}
        />
      )}
    </>
  );
}
