import { uniqBy } from 'es-toolkit/array/uniqBy';
import Compass from 'lucide-react-native/icons/compass';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useState } from 'react';

import { useServices } from '@/connections/use-services';
import { NoServiceMessage } from '@/features/service-state/no-service-message';
import { useI18n } from '@/i18n/use-i18n';
import { StateMessage } from '@/ui/components/feedback/state-message';
import { SearchField } from '@/ui/components/fields/search-field';
import { ScreenHeader } from '@/ui/navigation/screen-header';
import { ScrollScreen } from '@/ui/navigation/scroll-screen';

import { FeedSections } from './feeds/feed-sections';
import { MediaTypeChips, type MediaTypeFilter } from './search/media-type-chips';
import { useSearchInput } from './search/use-search-input';
import { useTitleSearch } from './search/use-title-search';
import { TitleGrid } from './title-grid';

export function DiscoverScreen(): ReactNode {
  const { formatMessage } = useI18n();
  const searchableServices = [...useServices('requestManager'), ...useServices('libraryManager')];

  return (
    <>
      <ScreenHeader variant="topLevel" title={formatMessage('shell.discover')} />
      {searchableServices.length > 0 ? (
        <DiscoverContent />
      ) : (
        <ScrollScreen>
          <NoServiceMessage
            capability="requestManager"
            icon={Compass}
            title={formatMessage('discover.noService.title')}
            message={formatMessage('discover.noService.message')}
          />
        </ScrollScreen>
      )}
    </>
  );
}

/** The feeds are the empty state of the result grid, so the search field stays mounted and keeps the keyboard. */
function DiscoverContent(): ReactNode {
  const { formatMessage } = useI18n();
  const { text, setText, query } = useSearchInput();
  const list = useTitleSearch(query);
  const [filter, setFilter] = useState<MediaTypeFilter>('all');

  const hasBothMediaTypes = uniqBy(list.titles, ({ mediaType }) => mediaType).length > 1;
  const isFiltered = hasBothMediaTypes && filter !== 'all';
  const titles = isFiltered ? list.titles.filter(({ mediaType }) => mediaType === filter) : list.titles;

  return (
    <TitleGrid
      list={{ ...list, titles }}
      header={
        <>
          <SearchField
            placeholder={formatMessage('discover.searchPlaceholder')}
            value={text}
            isLoading={list.results.some(({ isLoading }) => isLoading)}
            onChangeText={setText}
          />
          {hasBothMediaTypes && <MediaTypeChips value={filter} onChange={setFilter} />}
        </>
      }
      empty={
        query === '' ? (
          <FeedSections />
        ) : (
          <StateMessage
            icon={SearchX}
            title={formatMessage('discover.noMatch.title', { query })}
            message={formatMessage('discover.noMatch.message')}
          />
        )
      }
    />
  );
}
