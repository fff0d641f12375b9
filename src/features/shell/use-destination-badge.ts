import { useActiveFindings } from '@/features/doctor/findings/use-findings';
import { useI18n } from '@/i18n/use-i18n';
import { joinLabels } from '@/ui/components/join-labels';

import type { Destination } from './destinations';

interface DestinationBadge {
  count: number;
  /** The destination's accessible name while `count` is positive. */
  accessibleName?: string;
}

export function useDestinationBadge({ routeName, labelId }: Destination): DestinationBadge {
  const { formatMessage } = useI18n();
  const count = useActiveFindings().length;
  if (routeName !== 'downloads' || count === 0) {
    return { count: 0 };
  }
  return { count, accessibleName: joinLabels([formatMessage(labelId), formatMessage('doctor.shortcut', { count })]) };
}
