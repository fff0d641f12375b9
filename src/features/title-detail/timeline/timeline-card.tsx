import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { RequestControls } from '@/features/requests/request-controls';
import { useI18n } from '@/i18n/use-i18n';
import { Card } from '@/ui/components/layout/card';
import { useNowMs } from '@/ui/use-now-ms';

import { CurrentStepDetails } from './current-step-details';
import { describeStep, formatStepDetails } from './describe-step';
import { TimelineRow } from './timeline-row';
import type { TimelineStep } from './timeline-steps';
import type { TitleProgress } from './title-progress';

interface TimelineCardProps {
  progress: TitleProgress;
  steps: TimelineStep[];
  downloadCount?: number;
}

export function TimelineCard({ progress, steps, downloadCount = 0 }: TimelineCardProps): ReactNode {
  const i18n = useI18n();
  const nowMs = useNowMs();

  return (
    <Card style={styles.card}>
      <View role="list" aria-label={i18n.formatMessage('timeline.label')}>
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
      </View>
      {progress.request && <RequestControls request={progress.request} />}
    </Card>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: { gap: theme.spacing.lg },
}));
