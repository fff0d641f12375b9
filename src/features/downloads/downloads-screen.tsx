import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { useI18n } from '@/i18n/use-i18n';
import { DetailPaneSkeleton } from '@/ui/navigation/detail-pane-skeleton';
import { useHasDetailPane } from '@/ui/navigation/navigation-metrics';
import { ScreenHeader } from '@/ui/navigation/screen-header';
import { ScrollScreen } from '@/ui/navigation/scroll-screen';
import { SplitView } from '@/ui/navigation/split-view';

import { HeaderButtons } from './actions/header-buttons';
import { DownloadPane } from './detail/download-pane';
import type { DownloadEntry } from './entries/download-entry';
import { useDownloadEntries } from './entries/use-download-entries';
import { usePosterIndexRefresh } from './entries/use-poster-index-refresh';
import { DownloadList } from './list/download-list';
import { DownloadListHeader } from './list/download-list-header';
import { createListItems, type DownloadFilter, type DownloadListItem } from './list/list-items';
import { NoClientMessage } from './no-client-message';

/** The row that the route names, or else the row that was first. The pane stays on it when the rows reorder. */
function usePaneEntry(items: DownloadListItem[]): DownloadEntry | undefined {
  const { entryKey } = useLocalSearchParams<{ entryKey?: string }>();
  const hasDetailPane = useHasDetailPane();
  const [shownKey, setShownKey] = useState<string>();
  const entries = items.flatMap((item) => (item.kind === 'entry' ? item.entry : []));
  const entry =
    entries.find(({ key }) => key === entryKey) ?? entries.find(({ key }) => key === shownKey) ?? entries[0];

  if (entry?.key !== shownKey) {
    setShownKey(entry?.key);
  }
  return hasDetailPane ? entry : undefined;
}

export function DownloadsScreen(): ReactNode {
  const { formatMessage } = useI18n();
  const downloads = useDownloadEntries();
  const [filter, setFilter] = useState<DownloadFilter>('active');
  const hasClient = downloads.clientResults.length > 0;
  const isLoading = (hasClient ? downloads.clientResults : downloads.queueResults).every((result) => result.isLoading);
  const items = createListItems(downloads, hasClient ? filter : 'active');
  const paneEntry = usePaneEntry(items);
  const hasUntrackedFailure = downloads.entries.some(({ state, queueItem }) => state === 'failed' && !queueItem);
  usePosterIndexRefresh({ isEnabled: filter !== 'active' || hasUntrackedFailure });

  return (
    <>
      <ScreenHeader
        variant="topLevel"
        title={formatMessage('shell.downloads')}
        trailing={items.length > 0 && <HeaderButtons entries={downloads.entries} />}
      />
      {items.length === 0 ? (
        <ScrollScreen>
          <NoClientMessage />
        </ScrollScreen>
      ) : (
        <SplitView
          pane={
            paneEntry ? <DownloadPane key={paneEntry.key} entry={paneEntry} /> : isLoading && <DetailPaneSkeleton />
          }
        >
          <DownloadList
            header={<DownloadListHeader downloads={downloads} filter={filter} onFilterChange={setFilter} />}
            items={items}
            selectedKey={paneEntry?.key}
          />
        </SplitView>
      )}
    </>
  );
}
