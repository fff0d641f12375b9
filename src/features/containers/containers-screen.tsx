import { useLocalSearchParams } from 'expo-router';
import ContainerIcon from 'lucide-react-native/icons/container';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';

import { isCompanion } from '@/connections/companion-service';
import { useRefresh } from '@/connections/queries/use-refresh';
import { type CapabilityContentProps, CapabilityScreen } from '@/features/command-centre/capability-screen';
import { LiveViewGate } from '@/features/companion/live-view-gate';
import { LiveViewLinks } from '@/features/companion/live-view-links';
import { QueryView } from '@/features/service-state/query-view';
import { joinDetails } from '@/i18n/join-details';
import { useI18n } from '@/i18n/use-i18n';
import { IconButton } from '@/ui/components/controls/icon-button';
import { SkeletonChips, SkeletonHeading } from '@/ui/components/feedback/skeleton-parts';
import { StateMessage } from '@/ui/components/feedback/state-message';
import { ListSkeleton } from '@/ui/components/lists/list-skeleton';
import { DetailPaneSkeleton } from '@/ui/navigation/detail-pane-skeleton';
import { useHasDetailPane } from '@/ui/navigation/navigation-metrics';
import { ScreenHeader } from '@/ui/navigation/screen-header';
import { ScrollScreen } from '@/ui/navigation/scroll-screen';
import { SplitView } from '@/ui/navigation/split-view';

import { type ContainerEntry, countEntries } from './container-entry';
import { ContainerPane } from './detail/container-pane';
import { ContainerList } from './list/container-list';
import { InventoryBanner } from './list/inventory-banner';
import { type ContainerListItem, type ContainerSelection, createListItems } from './list/list-items';
import { SelectionControls } from './list/selection-controls';
import { UsageProvider } from './usage/usage-provider';
import { type ContainerEntries, useContainerEntries } from './use-container-entries';

export function ContainersScreen(): ReactNode {
  return <CapabilityScreen capability="containerHost" Content={GatedContent} />;
}

function GatedContent(props: CapabilityContentProps): ReactNode {
  return (
    <LiveViewGate service={props.service} switcher={props.switcher}>
      <ContainersContent {...props} />
    </LiveViewGate>
  );
}

/** The container that the route names, even when the filter hides it, or else the first row. */
function usePaneEntry(entries: ContainerEntry[], items: ContainerListItem[]): ContainerEntry | undefined {
  const { containerKey } = useLocalSearchParams<{ containerKey?: string }>();
  const entry =
    entries.find(({ key }) => key === containerKey) ?? items.find((item) => item.kind === 'container')?.entry;
  return useHasDetailPane() ? entry : undefined;
}

function ContainersContent({ service, title, switcher }: CapabilityContentProps): ReactNode {
  const { formatMessage } = useI18n();
  const { result, entries } = useContainerEntries(service);
  const [selection, setSelection] = useState<ContainerSelection>({ filter: 'all' });
  const items = createListItems(entries, selection);
  const paneEntry = usePaneEntry(entries, items);

  if (entries.length === 0) {
    return <InventoryPlaceholder result={result} title={title} switcher={switcher} />;
  }

  const { updateCount, ...counts } = countEntries(entries);
  const hostName = result.data?.environments.length === 1 ? entries[0]?.environmentName : undefined;
  const isSearching = selection.query !== undefined;

  return (
    <UsageProvider service={service}>
      <ScreenHeader
        variant="topLevel"
        title={title}
        subtitle={joinDetails([hostName ?? service.name, formatMessage('containers.runningCount', counts)])}
        trailing={
          <IconButton
            icon={isSearching ? X : Search}
            label={formatMessage(isSearching ? 'containers.search.close' : 'common.search')}
            onPress={() => setSelection({ ...selection, query: isSearching ? undefined : '' })}
          />
        }
      />
      <SplitView pane={paneEntry && <ContainerPane key={paneEntry.key} service={service} entry={paneEntry} />}>
        <ContainerList
          // A new list starts at the top, where the search field appears.
          key={String(isSearching)}
          serviceId={service.id}
          items={items}
          selectedKey={paneEntry?.key}
          header={
            <>
              {switcher}
              <InventoryBanner result={result} />
              {isCompanion(service) && !isSearching && <LiveViewLinks service={service} entries={entries} />}
              <SelectionControls
                selection={selection}
                updateCount={updateCount}
                hasMatches={items.length > 0}
                onChange={setSelection}
              />
            </>
          }
        />
      </SplitView>
    </UsageProvider>
  );
}

type InventoryPlaceholderProps = Pick<ContainerEntries, 'result'> & Omit<CapabilityContentProps, 'service'>;

function InventoryPlaceholder({ result, title, switcher }: InventoryPlaceholderProps): ReactNode {
  const { formatMessage } = useI18n();
  const { refreshQueries } = useRefresh();

  return (
    <>
      <ScreenHeader variant="topLevel" title={title} subtitle={result.service.name} />
      <SplitView pane={result.isLoading && <DetailPaneSkeleton />}>
        <ScrollScreen width="full" onRefresh={refreshQueries}>
          {switcher}
          <QueryView
            result={result}
            skeleton={
              <ListSkeleton leading="none" rowCount={7}>
                <SkeletonChips />
                <SkeletonHeading />
              </ListSkeleton>
            }
          >
            {() => (
              <>
                <InventoryBanner result={result} />
                <StateMessage
                  icon={ContainerIcon}
                  title={formatMessage('containers.empty.title')}
                  message={formatMessage('containers.empty.message', { service: result.service.name })}
                />
              </>
            )}
          </QueryView>
        </ScrollScreen>
      </SplitView>
    </>
  );
}
