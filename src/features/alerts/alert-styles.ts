import type { Alert } from '@media-control/companion-protocol/alerts';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Calendar from 'lucide-react-native/icons/calendar';
import Check from 'lucide-react-native/icons/check';
import Gauge from 'lucide-react-native/icons/gauge';
import Inbox from 'lucide-react-native/icons/inbox';
import MessageSquare from 'lucide-react-native/icons/message-square';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import type { IconComponent } from '@/ui/components/icon';
import type { Tone } from '@/ui/theme/themes';

export const ALERT_STYLES: Record<Alert['event'], { icon: IconComponent; tone: Tone }> = {
  import: { icon: Check, tone: 'success' },
  failure: { icon: TriangleAlert, tone: 'danger' },
  request: { icon: Inbox, tone: 'accent' },
  threshold: { icon: Gauge, tone: 'warning' },
  digest: { icon: Calendar, tone: 'neutral' },
  message: { icon: MessageSquare, tone: 'neutral' },
  test: { icon: BellRing, tone: 'neutral' },
};
