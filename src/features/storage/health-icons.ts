import type { DriveHealth } from '@media-control/services/model/storage-host';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import type { IconComponent } from '@/ui/components/icon';

export const HEALTH_ICONS: Record<DriveHealth, IconComponent> = {
  healthy: CircleCheck,
  online: CircleQuestionMark,
  unknown: CircleQuestionMark,
  warning: TriangleAlert,
  failing: OctagonAlert,
};
