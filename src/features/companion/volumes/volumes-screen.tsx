import type { ReactNode } from 'react';

import { useRefresh } from '@/connections/queries/use-refresh';
import { useServiceQuery } from '@/connections/queries/use-service-query';
import type { Service } from '@/database/schema/services';
import { QueryView } from '@/features/service-state/query-view';
import { useI18n } from '@/i18n/use-i18n';
import { StateMessage } from '@/ui/components/feedback/state-message';
import { ListSkeleton } from '@/ui/components/lists/list-skeleton';
import { ScrollScreen } from '@/ui/navigation/scroll-screen';

import { LiveViewScreen } from '../live-view-screen';
import { LIVE_VIEW_ICONS } from '../live-views';
import { volumesQuery } from '../queries';
import { VolumeList } from './volume-list';

export function VolumesScreen(): ReactNode {
  return <LiveViewScreen view="volumes" Content={VolumesContent} />;
}

function VolumesContent({ service }: { service: Service }): ReactNode {
  const { formatMessage } = useI18n();
  const { refreshQueries } = useRefresh();
  const result = useServiceQuery(volumesQuery, { service, parameters: {} });

  if (result.data && result.data.length > 0) {
    return <VolumeList result={result} volumes={result.data} />;
  }
  return (
    <ScrollScreen width="full" onRefresh={refreshQueries}>
      <QueryView result={result} skeleton={<ListSkeleton leading="none" rowCount={8} />}>
        {() => (
          <StateMessage
            icon={LIVE_VIEW_ICONS.volumes}
            title={formatMessage('companion.volumes.empty.title')}
            message={formatMessage('companion.volumes.empty.message')}
          />
        )}
      </QueryView>
    </ScrollScreen>
  );
}
