import type { ReactNode } from 'react';

import { useServices } from '@/connections/use-services';
import { ServiceBanner } from '@/features/service-state/service-banner';
import { ViewerTotalsCard } from '@/features/watch-history/viewer-totals-card';
import { useI18n } from '@/i18n/use-i18n';
import { Columns } from '@/ui/components/layout/columns';

import { createLibraryCharts, createTasteCharts } from './cards/chart-contents';
import { KeyFigures } from './cards/key-figures';
import { StatsChart } from './cards/stats-chart';
import { TasteSummary } from './cards/taste-summary';
import { TopPeopleCard } from './cards/top-people-card';
import { type StatsPart, useLibraryFigures, useTasteProfile } from './use-stats';

function hasCharts({ state }: StatsPart<unknown>): boolean {
  return state.kind === 'loaded' || state.kind === 'loading';
}

export function StatsContent({ viewerName }: { viewerName?: string }): ReactNode {
  const i18n = useI18n();
  const taste = useTasteProfile();
  const library = useLibraryFigures();
  const viewerTotals = useServices('watchTracker').map((service) => (
    <ViewerTotalsCard key={service.id} service={service} />
  ));
  const tasteCharts = createTasteCharts(taste.figures, i18n);
  const libraryCharts = createLibraryCharts(library.figures, i18n);
  // Whether a message about the taste is a card or fills the screen is known only once the library has loaded.
  const summaryState = library.state.kind === 'loading' && !hasCharts(taste) ? library.state : taste.state;

  return (
    <>
      {taste.state.kind !== 'failed' && <ServiceBanner results={[...taste.results, ...library.results]} />}
      {hasCharts(taste) || hasCharts(library) ? (
        <Columns
          primary={
            <>
              <TasteSummary layout="card" state={summaryState} profile={taste.figures} viewerName={viewerName} />
              <KeyFigures library={library} taste={taste} />
              <StatsChart content={tasteCharts.genres} state={taste.state} />
              <StatsChart content={libraryCharts.decades} state={library.state} />
              <StatsChart content={tasteCharts.decades} state={taste.state} />
            </>
          }
          secondary={
            <>
              {viewerTotals}
              <TopPeopleCard people={taste.figures.topPeople} />
              <StatsChart content={libraryCharts.genres} state={library.state} />
              <StatsChart content={libraryCharts.years} state={library.state} />
            </>
          }
        />
      ) : (
        <>
          {viewerTotals}
          <TasteSummary layout="screen" state={summaryState} profile={taste.figures} />
        </>
      )}
    </>
  );
}
