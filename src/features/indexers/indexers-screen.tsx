import { type ReactNode, useState } from 'react';

import { indexerReleasesQuery } from '@/connections/queries/indexer-manager-queries';
import { useRefresh } from '@/connections/queries/use-refresh';
import { useTargetQueries } from '@/connections/queries/use-service-query';
import { type CapabilityContentProps, CapabilityScreen } from '@/features/command-centre/capability-screen';
import { type ReleaseOrder, sortReleases } from '@/features/title-management/releases/sort-releases';
import { useI18n } from '@/i18n/use-i18n';
import { SearchField } from '@/ui/components/fields/search-field';
import { ListScreen } from '@/ui/navigation/list-screen';
import { ScreenHeader } from '@/ui/navigation/screen-header';
import { useNowMs } from '@/ui/use-now-ms';

import { IndexerHealth } from './indexer-health';
import { getReleaseKey, SearchResultRow } from './search-result-row';
import { SearchStatus } from './search-status';

export function IndexersScreen(): ReactNode {
  return <CapabilityScreen capability="indexerManager" Content={IndexersContent} />;
}

function IndexersContent({ service, title, switcher }: CapabilityContentProps): ReactNode {
  const { formatMessage } = useI18n();
  const { refreshQueries } = useRefresh();
  const nowMs = useNowMs();
  const [text, setText] = useState('');
  // Indexers limit their queries, so a search starts on submission and not while typing.
  const [query, setQuery] = useState('');
  const [order, setOrder] = useState<ReleaseOrder>('seeders');
  const [result] = useTargetQueries(indexerReleasesQuery, query === '' ? [] : [{ service, parameters: { query } }]);

  function changeText(newText: string): void {
    setText(newText);
    if (newText === '') {
      setQuery('');
    }
  }

  return (
    <>
      <ScreenHeader variant="topLevel" title={title} subtitle={service.name} />
      <ListScreen
        items={sortReleases(result?.data ?? [], order)}
        getKey={getReleaseKey}
        renderRow={(release) => <SearchResultRow service={service} release={release} nowMs={nowMs} />}
        onRefresh={refreshQueries}
      >
        {switcher}
        <SearchField
          placeholder={formatMessage('indexers.search')}
          value={text}
          isLoading={result?.isLoading}
          onChangeText={changeText}
          onSubmitEditing={() => setQuery(text.trim())}
        />
        {result ? (
          <SearchStatus result={result} order={order} onChangeOrder={setOrder} />
        ) : (
          <IndexerHealth service={service} />
        )}
      </ListScreen>
    </>
  );
}
