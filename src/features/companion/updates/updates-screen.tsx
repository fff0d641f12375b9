import { partition } from 'es-toolkit/array/partition';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';

import { useRefresh } from '@/connections/queries/use-refresh';
import { useServiceQuery } from '@/connections/queries/use-service-query';
import type { Service } from '@/database/schema/services';
import type { ContainerEntry } from '@/features/containers/container-entry';
import { InventoryBanner } from '@/features/containers/list/inventory-banner';
import { containerUpdatesQuery } from '@/features/containers/queries';
import { useQueriedEntries } from '@/features/containers/use-container-entries';
import { QueryView } from '@/features/service-state/query-view';
import { WriteBlockNote } from '@/features/service-state/write-block-note';
import { useI18n } from '@/i18n/use-i18n';
import { StateMessage } from '@/ui/components/feedback/state-message';
import { Columns } from '@/ui/components/layout/columns';
import { Section } from '@/ui/components/layout/section';
import { ListGroup } from '@/ui/components/lists/list-group';
import { ListSkeleton } from '@/ui/components/lists/list-skeleton';
import { ScrollScreen } from '@/ui/navigation/scroll-screen';

import { LiveViewScreen } from '../live-view-screen';
import { updateJobsQuery } from '../queries';
import { AvailableUpdateRow } from './available-update-row';
import { FinishedJobRow, RunningJobCard } from './update-jobs';
import { UpdateSummary } from './update-summary';

export function UpdatesScreen(): ReactNode {
  return <LiveViewScreen view="updates" Content={UpdatesContent} />;
}

function UpdatesContent({ service }: { service: Service }): ReactNode {
  const { refreshQueries } = useRefresh();
  const { result, entries } = useQueriedEntries(service);
  const updatesResult = useServiceQuery(containerUpdatesQuery, { service, parameters: {} });
  const skeleton = <ListSkeleton leading="none" rowCount={5} />;

  return (
    <ScrollScreen width="full" onRefresh={refreshQueries}>
      <QueryView<unknown> result={result.data ? updatesResult : result} skeleton={skeleton}>
        {() => (
          <>
            <InventoryBanner result={result} />
            <UpdateSections service={service} entries={entries} />
          </>
        )}
      </QueryView>
    </ScrollScreen>
  );
}

function UpdateSections({ service, entries }: { service: Service; entries: ContainerEntry[] }): ReactNode {
  const { formatMessage } = useI18n();
  const jobs = useServiceQuery(updateJobsQuery, { service, parameters: {} }).data ?? [];
  const [runningJobs, finishedJobs] = partition(jobs, ({ finishedAtMs }) => finishedAtMs === undefined);
  const outdatedEntries = entries.filter(({ update }) => update);
  const availableEntries = outdatedEntries.filter(
    ({ container }) => !runningJobs.some(({ containerName }) => containerName === container.name),
  );

  const availableSection = availableEntries.length > 0 && (
    <Section title={formatMessage('companion.updates.available')}>
      <ListGroup>
        {availableEntries.map((entry) => (
          <AvailableUpdateRow key={entry.key} service={service} entry={entry} />
        ))}
      </ListGroup>
      <WriteBlockNote service={service} />
    </Section>
  );
  const historySection = finishedJobs.length > 0 && (
    <Section title={formatMessage('companion.updates.history')}>
      <ListGroup>
        {finishedJobs.map((job) => (
          <FinishedJobRow key={job.id} job={job} />
        ))}
      </ListGroup>
    </Section>
  );

  return (
    <>
      {outdatedEntries.length > 0 && <UpdateSummary entries={entries} />}
      {outdatedEntries.length === 0 && runningJobs.length === 0 && (
        <StateMessage
          layout={finishedJobs.length > 0 ? 'card' : 'screen'}
          icon={Check}
          tone="success"
          title={formatMessage('companion.updates.empty.title')}
          message={formatMessage('companion.updates.empty.message')}
        />
      )}
      {runningJobs.map((job) => (
        <RunningJobCard key={job.id} job={job} />
      ))}
      {availableSection && historySection ? (
        <Columns primary={availableSection} secondary={historySection} />
      ) : (
        availableSection || historySection
      )}
    </>
  );
}
