import { sumBy } from 'es-toolkit/math/sumBy';
import type { ReactNode } from 'react';

import type { TitleRecords } from '../records/title-records';
import { listRequests } from './request-selectors';
import { TimelineCard } from './timeline-card';
import { createTimelineSteps } from './timeline-steps';
import type { TitleProgress } from './title-progress';

/** The timeline of `progress`, then the first step of any other request that still needs approval. */
export function TitleTimeline({ progress, records }: { progress: TitleProgress; records: TitleRecords }): ReactNode {
  const downloadCount = sumBy(records.managerRecords, ({ downloads }) => downloads.length);
  const otherApprovals = listRequests(records)
    .filter((request) => request.status === 'pending' && request !== progress.request)
    .map((request) => ({ status: 'awaitingApproval', request }) as const);

  return (
    <>
      <TimelineCard progress={progress} steps={createTimelineSteps(progress, records)} downloadCount={downloadCount} />
      {otherApprovals.map((approval) => (
        <TimelineCard
          key={approval.request.id}
          progress={approval}
          steps={createTimelineSteps(approval, records).slice(0, 1)}
        />
      ))}
    </>
  );
}
