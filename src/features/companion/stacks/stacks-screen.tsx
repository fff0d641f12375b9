import type { ReactNode } from 'react';

import { useRefresh } from '@/connections/queries/use-refresh';
import type { Service } from '@/database/schema/services';
import { InventoryBanner } from '@/features/containers/list/inventory-banner';
import { useQueriedEntries } from '@/features/containers/use-container-entries';
import { QueryView } from '@/features/service-state/query-view';
import { WriteBlockNote } from '@/features/service-state/write-block-note';
import { useI18n } from '@/i18n/use-i18n';
import { StateMessage } from '@/ui/components/feedback/state-message';
import { Grid } from '@/ui/components/layout/grid';
import { useColumnCount } from '@/ui/components/layout/use-column-count';
import { ListSkeleton } from '@/ui/components/lists/list-skeleton';
import { ScrollScreen } from '@/ui/navigation/scroll-screen';

import { LiveViewScreen } from '../live-view-screen';
import { LIVE_VIEW_ICONS } from '../live-views';
import { listStacks } from './stack';
import { StackCard } from './stack-card';

const MIN_CARD_WIDTH = 320;

export function StacksScreen(): ReactNode {
  return <LiveViewScreen view="stacks" Content={StacksContent} />;
}

function StacksContent({ service }: { service: Service }): ReactNode {
  const { formatMessage } = useI18n();
  const { refreshQueries } = useRefresh();
  const columnCount = useColumnCount(MIN_CARD_WIDTH);
  const { result, entries } = useQueriedEntries(service);
  const stacks = listStacks(entries);

  return (
    <ScrollScreen width="full" onRefresh={refreshQueries}>
      <QueryView result={result} skeleton={<ListSkeleton leading="tile" rowCount={5} hasProgressBar />}>
        {() => (
          <>
            <InventoryBanner result={result} />
            <WriteBlockNote service={service} />
            {stacks.length > 0 ? (
              <Grid columnCount={columnCount}>
                {stacks.map((stack) => (
                  <StackCard key={stack.name} service={service} stack={stack} />
                ))}
              </Grid>
            ) : (
              <StateMessage
                icon={LIVE_VIEW_ICONS.stacks}
                title={formatMessage('companion.stacks.empty.title')}
                message={formatMessage('companion.stacks.empty.message')}
              />
            )}
          </>
        )}
      </QueryView>
    </ScrollScreen>
  );
}
