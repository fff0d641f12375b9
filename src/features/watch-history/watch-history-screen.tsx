import History from 'lucide-react-native/icons/history';
import type { ReactNode } from 'react';

import { useCursorPages } from '@/connections/queries/use-cursor-pages';
import { useRefresh } from '@/connections/queries/use-refresh';
import { useServiceQuery } from '@/connections/queries/use-service-query';
import { recentPlaysQuery } from '@/connections/queries/watch-tracker-queries';
import { useIndexRefresh } from '@/connections/title-index/use-index-refresh';
import { type CapabilityContentProps, CapabilityScreen } from '@/features/command-centre/capability-screen';
import { PageFooter } from '@/features/service-state/page-footer';
import { QueryView } from '@/features/service-state/query-view';
import { ServiceBanner } from '@/features/service-state/service-banner';
import { joinDetails } from '@/i18n/join-details';
import { useI18n } from '@/i18n/use-i18n';
import { SkeletonBarChart, SkeletonHeading } from '@/ui/components/feedback/skeleton-parts';
import { StateMessage } from '@/ui/components/feedback/state-message';
import { SectionHeader } from '@/ui/components/layout/section-header';
import { ListSkeleton } from '@/ui/components/lists/list-skeleton';
import { DetailPane } from '@/ui/navigation/detail-pane';
import { DetailPaneSkeleton } from '@/ui/navigation/detail-pane-skeleton';
import { ListScreen } from '@/ui/navigation/list-screen';
import { useHasDetailPane } from '@/ui/navigation/navigation-metrics';
import { ScreenHeader } from '@/ui/navigation/screen-header';
import { useDetailFormatter } from '@/ui/use-detail-formatter';
import { useNowMs } from '@/ui/use-now-ms';

import { PlaybackRow } from './playback-row';
import { SessionList } from './session-list';
import { ViewerTotalsCard } from './viewer-totals-card';

const POLL_INTERVAL_MS = 60_000;

export function WatchHistoryScreen(): ReactNode {
  return <CapabilityScreen capability="watchTracker" Content={WatchHistoryContent} />;
}

function WatchHistoryContent({ service, title, switcher }: CapabilityContentProps): ReactNode {
  const { formatMessage, formatAge } = useI18n();
  const { refreshQueries } = useRefresh();
  const nowMs = useNowMs();
  const formatDetails = useDetailFormatter();
  const hasDetailPane = useHasDetailPane();
  const pages = useCursorPages(recentPlaysQuery, { service, parameters: {} });
  // Only the first page is polled.
  const result = useServiceQuery(recentPlaysQuery, { service, parameters: {} }, { pollIntervalMs: POLL_INTERVAL_MS });
  // The rows find their titles in the title index.
  useIndexRefresh([]);
  const plays = pages.items;
  const hasPane = hasDetailPane && plays.length > 0;
  const activity = (
    <>
      <SessionList service={service} />
      <ViewerTotalsCard service={service} />
    </>
  );

  return (
    <>
      <ScreenHeader variant="topLevel" title={title} subtitle={service.name} />
      <ListScreen
        items={plays}
        getKey={({ id }) => id}
        renderRow={({ item, viewerName, deviceName, endedAtMs, progress }) => (
          <PlaybackRow
            item={item}
            progress={item.isPlayed ? undefined : progress}
            subtitle={formatDetails([joinDetails([viewerName, deviceName]), formatAge(endedAtMs, nowMs)])}
          />
        )}
        pane={hasPane ? <DetailPane>{activity}</DetailPane> : result.isLoading && <DetailPaneSkeleton layout="chart" />}
        footer={
          pages.items.length > 0 && (
            <PageFooter pages={pages} skeleton={<ListSkeleton leading="backdrop" />} empty={null} />
          )
        }
        onEndReached={pages.loadNextPage}
        onRefresh={refreshQueries}
      >
        {switcher}
        <QueryView
          result={result}
          skeleton={
            <ListSkeleton leading="backdrop" rowCount={6}>
              {!hasDetailPane && <SkeletonBarChart />}
              <SkeletonHeading />
            </ListSkeleton>
          }
        >
          {() => (
            <>
              <ServiceBanner results={[result]} />
              {!hasPane && activity}
              {plays.length > 0 ? (
                <SectionHeader title={formatMessage('watchHistory.recent')} />
              ) : (
                <StateMessage
                  icon={History}
                  title={formatMessage('watchHistory.empty.title')}
                  message={formatMessage('watchHistory.empty.message', { service: service.name })}
                />
              )}
            </>
          )}
        </QueryView>
      </ListScreen>
    </>
  );
}
