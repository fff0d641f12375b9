import { union } from 'es-toolkit/array/union';
import { sumBy } from 'es-toolkit/math/sumBy';
import { useRouter } from 'expo-router';
import Popcorn from 'lucide-react-native/icons/popcorn';
import type { ReactNode } from 'react';

import { useRefresh } from '@/connections/queries/use-refresh';
import type { ServiceResult } from '@/connections/queries/use-service-query';
import { selectFeedState } from '@/features/service-state/feed-state';
import { ServiceBanner } from '@/features/service-state/service-banner';
import { ServiceErrorMessage } from '@/features/service-state/service-error-message';
import { useI18n } from '@/i18n/use-i18n';
import { StateMessage } from '@/ui/components/feedback/state-message';
import { ScrollScreen } from '@/ui/navigation/scroll-screen';
import { useScrollThreshold } from '@/ui/navigation/use-scroll-threshold';
import { useIsWide } from '@/ui/theme/use-is-wide';

import { HiddenRowsMessage } from './hidden-rows-message';
import { HomeHeader } from './home-header';
import { NoFeedServiceMessage } from './no-feed-service-message';
import { RowShelf } from './rows/row-shelf';
import { useHomeRows } from './rows/use-home-rows';
import { useRowLayout } from './rows/use-row-layout';
import { SampleBanner } from './sample-banner';
import { ShortcutRow } from './shortcut-row';
import { Spotlight } from './spotlight/spotlight';
import { selectSpotlightTitles } from './spotlight/spotlight-titles';
import { useSpotlightMetrics } from './spotlight/use-spotlight-metrics';

export function HomeScreen(): ReactNode {
  const isWide = useIsWide();
  const { refreshQueries } = useRefresh();
  const { isPastThreshold, onScroll } = useScrollThreshold(useSpotlightMetrics().captionScrollOffset);
  const { visibleRowIds, hasHiddenRows } = useRowLayout();
  // The spotlight needs Recently Added even while that row is hidden.
  const loadedRowIds = union(visibleRowIds, ['recentlyAdded'] as const);
  const rows = useHomeRows(loadedRowIds, 'shelf');

  const results = loadedRowIds.flatMap<ServiceResult<unknown>>((rowId) => rows[rowId].results);
  const cardCount = sumBy(visibleRowIds, (rowId) => rows[rowId].cards.length);
  const state = selectFeedState(results, cardCount);
  const spotlightTitles = selectSpotlightTitles(rows.recentlyAdded.results);
  const hasSpotlight = spotlightTitles.length > 0 || rows.recentlyAdded.results.some(({ isLoading }) => isLoading);

  return (
    <>
      <HomeHeader hasSpotlight={hasSpotlight} isScrolled={isPastThreshold} />
      <ScrollScreen width="full" isUnderHeader={hasSpotlight} onScroll={onScroll} onRefresh={refreshQueries}>
        {hasSpotlight && <Spotlight titles={spotlightTitles} />}
        {state.kind === 'failed' ? (
          <ServiceErrorMessage service={state.service} error={state.error} />
        ) : (
          <>
            <ServiceBanner results={results} fallback={<SampleBanner />} />
            {!isWide && <ShortcutRow />}
          </>
        )}
        {visibleRowIds.map((rowId) => (
          <RowShelf key={rowId} rowId={rowId} content={rows[rowId]} />
        ))}
        {state.kind === 'noService' && (hasHiddenRows ? <HiddenRowsMessage /> : <NoFeedServiceMessage />)}
        {state.kind === 'empty' && (hasHiddenRows ? <HiddenRowsMessage /> : <EmptyFeedMessage />)}
      </ScrollScreen>
    </>
  );
}

function EmptyFeedMessage(): ReactNode {
  const router = useRouter();
  const { formatMessage } = useI18n();

  return (
    <StateMessage
      icon={Popcorn}
      title={formatMessage('home.empty.title')}
      message={formatMessage('home.empty.message')}
      action={{ label: formatMessage('home.empty.action'), onPress: () => router.navigate('/discover') }}
    />
  );
}
