import type { Release } from '@media-control/services/model/library-manager';
import { useLocalSearchParams } from 'expo-router';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useServices } from '@/connections/use-services';
import type { Service } from '@/database/schema/services';
import { QueryView } from '@/features/service-state/query-view';
import { joinDetails } from '@/i18n/join-details';
import { useI18n } from '@/i18n/use-i18n';
import { IconButton } from '@/ui/components/controls/icon-button';
import { StateMessage } from '@/ui/components/feedback/state-message';
import { Card } from '@/ui/components/layout/card';
import { RecyclingList } from '@/ui/components/lists/recycling-list';
import { ScreenHeader } from '@/ui/navigation/screen-header';
import { COLUMN_PADDING, useColumnListProps } from '@/ui/navigation/use-column-list-props';
import { useNowMs } from '@/ui/use-now-ms';

import { parseReleaseSearchLink, type ReleaseSearchLink } from '../managed-title-link';
import { TitleRemovedMessage } from '../title-removed-message';
import { GrabButton } from './grab-button';
import { ReleaseListHeader } from './release-list-header';
import { ReleaseRow } from './release-row';
import { ReleaseSearchProgress } from './release-search-progress';
import { type ReleaseOrder, sortReleases } from './sort-releases';
import { useReleaseSearch } from './use-release-search';

function getReleaseKey({ indexerId, guid }: Release): string {
  return `${indexerId}:${guid}`;
}

export function ReleaseSearchScreen(): ReactNode {
  const link = parseReleaseSearchLink(useLocalSearchParams());
  const service = useServices('libraryManager').find(({ id }) => id === link?.serviceId);
  return link && service ? <ReleaseSearch service={service} link={link} /> : <TitleRemovedMessage />;
}

function ReleaseSearch({ service, link }: { service: Service; link: ReleaseSearchLink }): ReactNode {
  const { formatMessage } = useI18n();
  const listProps = useColumnListProps({});
  const nowMs = useNowMs();
  const { result, repeatSearch } = useReleaseSearch(service, link.part);
  const [order, setOrder] = useState<ReleaseOrder>('rank');
  const [grabbedKeys, setGrabbedKeys] = useState<string[]>([]);
  const releases = sortReleases(result.data ?? [], order);
  const searchAction = { label: formatMessage('releases.searchAgain'), icon: RefreshCw, onPress: repeatSearch };

  function renderRelease({ item: release }: { item: Release }): ReactElement {
    const releaseKey = getReleaseKey(release);
    // The key keeps a recycled cell from showing another release's pending write.
    const grabButton = (
      <GrabButton
        key={releaseKey}
        service={service}
        release={release}
        isGrabbed={grabbedKeys.includes(releaseKey)}
        onGrabbed={() => setGrabbedKeys((keys) => [...keys, releaseKey])}
      />
    );
    return (
      <View style={styles.cell}>
        <Card isPadded={false} style={styles.card}>
          <ReleaseRow release={release} nowMs={nowMs} control={grabButton} />
        </Card>
      </View>
    );
  }

  return (
    <>
      <ScreenHeader
        title={formatMessage('releases.title')}
        subtitle={joinDetails([link.partName, service.name])}
        trailing={<IconButton {...searchAction} isDisabled={result.isLoading} />}
      />
      <RecyclingList
        {...listProps}
        data={releases}
        keyExtractor={getReleaseKey}
        renderItem={renderRelease}
        ListHeaderComponent={
          releases.length > 0 ? (
            <ReleaseListHeader service={service} releases={releases} order={order} onOrderChange={setOrder} />
          ) : undefined
        }
        ListEmptyComponent={
          <View style={styles.cell}>
            <QueryView result={result} skeleton={<ReleaseSearchProgress serviceName={service.name} />}>
              {() => (
                <StateMessage
                  icon={SearchX}
                  title={formatMessage('releases.empty.title')}
                  message={formatMessage('releases.empty.message', { service: service.name })}
                  action={searchAction}
                />
              )}
            </QueryView>
          </View>
        }
      />
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  cell: { flexGrow: 1, paddingHorizontal: COLUMN_PADDING, paddingBottom: theme.spacing.md },
  card: { flexGrow: 1 },
}));
