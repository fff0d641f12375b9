import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';

import { joinDetails } from '@/i18n/join-details';
import { useI18n } from '@/i18n/use-i18n';
import { Spinner } from '@/ui/components/feedback/spinner';
import { Badge } from '@/ui/components/status/badge';

import type { AddressResult } from './test-report';

export function ResultBadge({ result: { stage, status, probe } }: { result: AddressResult }): ReactNode {
  const { formatMessage } = useI18n();

  if (status === 'running') {
    return <Spinner />;
  }
  if (!probe || (status === 'failed' && stage !== 'credential')) {
    return <Badge tone="danger" label={formatMessage('serviceTest.status.failed')} />;
  }
  const latency = formatMessage('serviceTest.latency', { latencyMs: probe.latencyMs });
  const label = status === 'passed' ? latency : joinDetails([formatMessage('serviceTest.found'), latency]);
  return <Badge tone="success" icon={Check} label={label} />;
}
