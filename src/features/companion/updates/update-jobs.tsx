import type { UpdateJob, UpdateStatus } from '@media-control/companion-protocol/updates';
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';

import { SummaryCard } from '@/features/containers/detail/summary-card';
import { joinDetails } from '@/i18n/join-details';
import { useI18n } from '@/i18n/use-i18n';
import type { IconComponent } from '@/ui/components/icon';
import { ListRow } from '@/ui/components/lists/list-row';
import { IconTile } from '@/ui/components/status/icon-tile';
import { SegmentBar } from '@/ui/components/status/segment-bar';
import type { Tone } from '@/ui/theme/themes';
import { useNowMs } from '@/ui/use-now-ms';

const STEPS: UpdateStatus[] = ['pulling', 'recreating', 'verifying'];

const STATUS_STYLES: Record<UpdateStatus, { icon: IconComponent; tone: Tone }> = {
  pulling: { icon: ArrowDownToLine, tone: 'accent' },
  recreating: { icon: RefreshCw, tone: 'accent' },
  verifying: { icon: HeartPulse, tone: 'accent' },
  succeeded: { icon: Check, tone: 'success' },
  failed: { icon: CircleAlert, tone: 'warning' },
  rolledBack: { icon: Undo, tone: 'warning' },
  rollbackFailed: { icon: CircleAlert, tone: 'danger' },
};

export function RunningJobCard({ job: { containerName, status } }: { job: UpdateJob }): ReactNode {
  const { formatMessage } = useI18n();
  const stepIndex = STEPS.indexOf(status);

  return (
    <SummaryCard
      {...STATUS_STYLES[status]}
      title={formatMessage('companion.updates.running', { name: containerName })}
      message={formatMessage(`companion.updates.status.${status}`)}
    >
      <SegmentBar tones={STEPS.map((_step, index) => (index <= stepIndex ? 'accent' : 'neutral'))} />
    </SummaryCard>
  );
}

export function FinishedJobRow({ job }: { job: UpdateJob }): ReactNode {
  const { containerName, status, startedAtMs, finishedAtMs = startedAtMs } = job;
  const { formatMessage, formatAge } = useI18n();
  const nowMs = useNowMs();

  return (
    <ListRow
      leading={<IconTile {...STATUS_STYLES[status]} />}
      title={containerName}
      subtitle={joinDetails([formatMessage(`companion.updates.status.${status}`), formatAge(finishedAtMs, nowMs)])}
    />
  );
}
