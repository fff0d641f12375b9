import type { MissingSubtitleList } from '@media-control/services/model/subtitle-manager';
import Captions from 'lucide-react-native/icons/captions';
import type { ReactNode } from 'react';

import { useCursorPages } from '@/connections/queries/use-cursor-pages';
import { useRefresh } from '@/connections/queries/use-refresh';
import { useServiceQuery } from '@/connections/queries/use-service-query';
import { useIndexRefresh } from '@/connections/title-index/use-index-refresh';
import type { Service } from '@/database/schema/services';
import { type CapabilityContentProps, CapabilityScreen } from '@/features/command-centre/capability-screen';
import { PageFooter } from '@/features/service-state/page-footer';
import { QueryView } from '@/features/service-state/query-view';
import { ServiceBanner } from '@/features/service-state/service-banner';
import { WriteBlockNote } from '@/features/service-state/write-block-note';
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

import { missingSubtitlesQuery, SUBTITLE_POLL_INTERVAL_MS } from './queries';
import { SubtitleFigures } from './subtitle-figures';
import { SubtitleRow } from './subtitle-row';

export function SubtitlesScreen(): ReactNode {
  return <CapabilityScreen capability="subtitleManager" Content={SubtitlesContent} />;
}

function SubtitlesContent({ service, title, switcher }: CapabilityContentProps): ReactNode {
  const { refreshQueries } = useRefresh();
  const hasDetailPane = useHasDetailPane();
  const pages = useCursorPages(missingSubtitlesQuery, { service, parameters: {} });
  // Only the first page is polled.
  const result = useServiceQuery(
    missingSubtitlesQuery,
    { service, parameters: {} },
    { pollIntervalMs: SUBTITLE_POLL_INTERVAL_MS },
  );
  const list = result.data && { ...result.data, subtitles: pages.items };
  const pane = hasDetailPane && list && list.subtitles.length > 0 && (
    <DetailPane>
      <SubtitleFigures list={list} />
    </DetailPane>
  );
  // The rows take their posters from the title index.
  useIndexRefresh([]);

  return (
    <>
      <ScreenHeader variant="topLevel" title={title} subtitle={service.name} />
      <ListScreen
        items={pages.items}
        getKey={({ id }) => id}
        renderRow={(subtitle) => <SubtitleRow service={service} subtitle={subtitle} />}
        pane={result.isLoading ? <DetailPaneSkeleton layout="chart" /> : pane}
        footer={pages.items.length > 0 && <PageFooter pages={pages} skeleton={<ListSkeleton />} empty={null} />}
        onEndReached={pages.loadNextPage}
        onRefresh={refreshQueries}
      >
        {switcher}
        <QueryView
          result={{ ...result, data: list }}
          skeleton={
            <ListSkeleton rowCount={5}>
              {!hasDetailPane && <SkeletonBarChart />}
              <SkeletonHeading />
            </ListSkeleton>
          }
        >
          {(loadedList) => (
            <>
              <ServiceBanner results={[result]} />
              <ListSummary service={service} list={loadedList} />
            </>
          )}
        </QueryView>
      </ListScreen>
    </>
  );
}

function ListSummary({ service, list }: { service: Service; list: MissingSubtitleList }): ReactNode {
  const { formatMessage } = useI18n();
  const hasDetailPane = useHasDetailPane();

  if (list.subtitles.length === 0) {
    return (
      <StateMessage
        icon={Captions}
        tone="success"
        title={formatMessage('subtitles.empty.title')}
        message={formatMessage('subtitles.empty.message', { service: service.name })}
      />
    );
  }
  return (
    <>
      {!hasDetailPane && <SubtitleFigures list={list} />}
      <WriteBlockNote service={service} />
      <SectionHeader title={formatMessage('subtitles.missing')} detail={formatMessage('subtitles.latest')} />
    </>
  );
}
