import { sumBy } from 'es-toolkit';
import type { ReactNode } from 'react';

import { useI18n } from '@/i18n/use-i18n';
import { Card } from '@/ui/components/layout/card';
import { useNowMs } from '@/ui/use-now-ms';

import type { TitleRecords } from '../records/title-records';
import { CurrentStepDetails } from './current-step-details';
import { describeStep, formatStepDetails } from './describe-step';
import { TimelineRow } from './timeline-row';
import { createTimelineSteps } from './timeline-steps';
import type { TitleProgress } from './title-progress';

export function TimelineCard({ progress, records }: { progress: TitleProgress; records: TitleRecords }): ReactNode {
  const i18n = useI18n();
  const nowMs = useNowMs();
  const steps = createTimelineSteps(progress, records);
  const downloadCount = sumBy(records.managerRecords, ({ downloads }) => downloads.length);

  return (
    <Card role="list" aria-label={i18n.formatMessage('timeline.label')}>
      {steps.map((step, index) => (
        <TimelineRow
          key={step.stage}
          {...describeStep(step, progress, i18n)}
          state={step.state}
          details={formatStepDetails(step, nowMs, i18n)}
          isLast={index === steps.length - 1}
        >
          {step.state === 'current' && (
            <CurrentStepDetails stage={step.stage} progress={progress} downloadCount={downloadCount} />
          )}
        </TimelineRow>
      ))}
    </Card>
  );
}
