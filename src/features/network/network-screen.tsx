import Network from 'lucide-react-native/icons/network';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useMemo, useState } from 'react';

import { useRefresh } from '@/connections/queries/use-refresh';
import { type CapabilityContentProps, CapabilityScreen } from '@/features/command-centre/capability-screen';
import { QueryView } from '@/features/service-state/query-view';
import { ServiceBanner } from '@/features/service-state/service-banner';
import { joinDetails } from '@/i18n/join-details';
import { useI18n } from '@/i18n/use-i18n';
import { SkeletonChips, SkeletonHeading } from '@/ui/components/feedback/skeleton-parts';
import { StateMessage } from '@/ui/components/feedback/state-message';
import { SearchField } from '@/ui/components/fields/search-field';
import { ListSkeleton } from '@/ui/components/lists/list-skeleton';
import { ScreenHeader } from '@/ui/navigation/screen-header';

import { countDevices, createDeviceSearch, type DeviceFilter, filterDevices } from './device-filters';
import { DeviceList } from './device-list';
import { FilterChips } from './filter-chips';
import { useDevices } from './queries';

export function NetworkScreen(): ReactNode {
  return <CapabilityScreen capability="networkController" Content={NetworkContent} />;
}

function NetworkContent({ service, title, switcher }: CapabilityContentProps): ReactNode {
  const { formatMessage } = useI18n();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<DeviceFilter>('all');
  const result = useDevices(service);
  const devices = result.data ?? [];
  const searchDevices = useMemo(() => createDeviceSearch(result.data ?? []), [result.data]);
  const hasDevices = devices.length > 0;
  const summary = hasDevices ? formatMessage('network.onlineCount', countDevices(devices)) : undefined;

  function showAllDevices(): void {
    setQuery('');
    setFilter('all');
  }

  return (
    <>
      <ScreenHeader variant="topLevel" title={title} subtitle={joinDetails([service.name, summary])} />
      <DeviceList
        serviceId={service.id}
        devices={devices}
        visibleDevices={filterDevices(searchDevices(query), filter)}
        header={
          <>
            {switcher}
            {result.data && <ServiceBanner results={[result]} />}
            {(hasDevices || result.isLoading) && (
              <SearchField placeholder={formatMessage('network.search')} value={query} onChangeText={setQuery} />
            )}
            {hasDevices && <FilterChips devices={devices} value={filter} onChange={setFilter} />}
          </>
        }
        empty={
          <QueryView
            result={result}
            skeleton={
              <ListSkeleton leading="tile" rowCount={6}>
                <SkeletonChips />
                <SkeletonHeading />
              </ListSkeleton>
            }
            empty={<NoDevicesMessage serviceName={service.name} />}
          >
            {() => (
              <StateMessage
                layout="card"
                icon={SearchX}
                title={formatMessage('network.noMatch.title')}
                message={formatMessage('network.noMatch.message')}
                action={{ label: formatMessage('network.noMatch.action'), onPress: showAllDevices }}
              />
            )}
          </QueryView>
        }
      />
    </>
  );
}

function NoDevicesMessage({ serviceName }: { serviceName: string }): ReactNode {
  const { formatMessage } = useI18n();
  const { isRefreshing, startRefresh } = useRefresh();

  return (
    <StateMessage
      icon={Network}
      title={formatMessage('network.empty.title')}
      message={formatMessage('network.empty.message', { service: serviceName })}
      action={{ label: formatMessage('network.empty.action'), isLoading: isRefreshing, onPress: startRefresh }}
    />
  );
}
