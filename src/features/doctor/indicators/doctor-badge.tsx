import type { Cause } from '@media-control/services/rules/doctor/diagnosis';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactNode } from 'react';

import { STATE_TONES } from '@/features/downloads/entries/describe-entry';
import { useI18n } from '@/i18n/use-i18n';
import { Badge } from '@/ui/components/status/badge';

import { CAUSE_STATES } from '../descriptions/cause-styles';

export function DoctorBadge({ cause }: { cause: Cause }): ReactNode {
  const { formatMessage } = useI18n();
  const state = CAUSE_STATES[cause];
  return cause === 'unsafeFile' ? (
    <Badge icon={Stethoscope} tone="danger" label={formatMessage('doctor.unsafe')} />
  ) : (
    <Badge icon={Stethoscope} tone={STATE_TONES[state]} label={formatMessage(`downloads.state.${state}`)} />
  );
}
