import type { StoredTitle } from '@media-control/services/model/title';
import { searchEntries } from '@media-control/services/text/search';
import { sortByKey } from '@media-control/services/text/sort';
import { useQuery } from '@tanstack/react-query';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useState } from 'react';

import { useServiceQuery } from '@/connections/queries/use-service-query';
import { useRuntime } from '@/connections/runtime-context';
import { getIndexQueryKey } from '@/connections/title-index/index-cache';
import { managerRefreshQuery } from '@/connections/title-index/refresh-queries';
import { listEntries } from '@/database/repositories/index-entry-repository';
import type { Service } from '@/database/schema/services';
import { QueryView } from '@/features/service-state/query-view';
import { useI18n } from '@/i18n/use-i18n';
import { StateMessage } from '@/ui/components/feedback/state-message';
import { SearchField } from '@/ui/components/fields/search-field';
import { Section } from '@/ui/components/layout/section';
import { ListGroup } from '@/ui/components/lists/list-group';
import { ListSkeleton } from '@/ui/components/lists/list-skeleton';
import { ScrollScreen } from '@/ui/navigation/scroll-screen';

import { TitleRow } from './title-row';

const MAX_ROW_COUNT = 30;

interface TitlePickerProps {
  manager: Service;
  onSelect: (title: StoredTitle) => void;
  onCancel?: () => void;
}

/** Searches the titles that `manager` holds. */
export function TitlePicker({ manager, onSelect, onCancel }: TitlePickerProps): ReactNode {
  const { database } = useRuntime();
  const { formatMessage } = useI18n();
  const [query, setQuery] = useState('');
  const refreshResult = useServiceQuery(managerRefreshQuery, { service: manager, parameters: {} });
  const { data: titles = [], isFetching } = useQuery({
    queryKey: getIndexQueryKey([manager], 'sortedEntries'),
    queryFn: async () => sortByKey(await listEntries(database, manager), ({ searchText }) => searchText),
  });
  const matches = searchEntries(titles, query).slice(0, MAX_ROW_COUNT);
  const isLoaded = titles.length > 0 || (refreshResult.data !== undefined && !isFetching);

  return (
    <ScrollScreen>
      <Section
        title={formatMessage('doctor.import.chooseTitle')}
        action={onCancel && { label: formatMessage('common.cancel'), onPress: onCancel }}
      >
        <SearchField
          placeholder={formatMessage('doctor.import.search', { manager: manager.name })}
          value={query}
          onChangeText={setQuery}
        />
      </Section>
      <QueryView
        result={{ ...refreshResult, data: isLoaded ? matches : undefined }}
        skeleton={<ListSkeleton />}
        errorLayout="notice"
        empty={
          <StateMessage
            layout="card"
            icon={SearchX}
            title={formatMessage('doctor.import.noTitle.title')}
            message={formatMessage('doctor.import.noTitle.message', { manager: manager.name })}
          />
        }
      >
        {(shownTitles) => (
          <ListGroup>
            {shownTitles.map((title) => (
              <TitleRow key={title.itemId} title={title} onPress={() => onSelect(title)} />
            ))}
          </ListGroup>
        )}
      </QueryView>
    </ScrollScreen>
  );
}
