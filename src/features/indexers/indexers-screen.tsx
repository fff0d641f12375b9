import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { indexerReleasesQuery } from '@/connections/queries/indexer-manager-queries';
import { useRefresh } from '@/connections/queries/use-refresh';
import { useTargetQueries } from '@/connections/queries/use-service-query';
import { type CapabilityContentProps, CapabilityScreen } from '@/features/command-centre/capability-screen';
import { type ReleaseOrder, sortReleases } from '@/features/title-management/releases/sort-releases';
import { useI18n } from '@/i18n/use-i18n';
import { SearchField } from '@/ui/components/fields/search-field';
import { Card } from '@/ui/components/layout/card';
import { RecyclingList } from '@/ui/components/lists/recycling-list';
import { ScreenHeader } from '@/ui/navigation/screen-header';
import { COLUMN_PADDING, useColumnListProps } from '@/ui/navigation/use-column-list-props';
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
  const listProps = useColumnListProps({ onRefresh: refreshQueries });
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
      <RecyclingList
        {...listProps}
        data={sortReleases(result?.data ?? [], order)}
        keyExtractor={getReleaseKey}
        renderItem={({ item: release }) => (
          <View style={styles.cell}>
            <Card isPadded={false} style={styles.card}>
              <SearchResultRow service={service} release={release} nowMs={nowMs} />
            </Card>
          </View>
        )}
        ListHeaderComponent={
          <View style={styles.header}>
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
          </View>
        }
      />
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  header: { gap: theme.spacing.md, paddingHorizontal: COLUMN_PADDING, paddingBottom: theme.spacing.sm },
  cell: { flexGrow: 1, paddingHorizontal: COLUMN_PADDING, paddingBottom: theme.spacing.md },
  card: { flexGrow: 1 },
}));
