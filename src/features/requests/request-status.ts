import type { RequestStatus } from '@media-control/services/model/request-manager';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';

import type { FormatMessage } from '@/i18n/catalog';
import type { BadgeProps } from '@/ui/components/status/badge';

const STATUS_STYLES: Record<RequestStatus, Required<Pick<BadgeProps, 'icon' | 'tone'>>> = {
  pending: { icon: Clock, tone: 'warning' },
  approved: { icon: ArrowDown, tone: 'accent' },
  available: { icon: Check, tone: 'success' },
  declined: { icon: X, tone: 'danger' },
  failed: { icon: TriangleAlert, tone: 'danger' },
};

/** The result suits both `Badge` and a card's `badge`. */
export function describeRequestStatus(
  status: RequestStatus,
  formatMessage: FormatMessage,
): Required<Pick<BadgeProps, 'icon' | 'label' | 'tone'>> {
  return { ...STATUS_STYLES[status], label: formatMessage(`requestStatus.${status}`) };
}
