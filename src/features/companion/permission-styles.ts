import type { Permission } from '@media-control/companion-protocol/permissions';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Bell from 'lucide-react-native/icons/bell';
import Eye from 'lucide-react-native/icons/eye';
import KeyRound from 'lucide-react-native/icons/key-round';
import Power from 'lucide-react-native/icons/power';
import Radar from 'lucide-react-native/icons/radar';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import ScrollText from 'lucide-react-native/icons/scroll-text';

import type { IconComponent } from '@/ui/components/icon';
import type { Tone } from '@/ui/theme/themes';

/** `warning` marks a permission that can reveal a secret or change the server. */
export const PERMISSION_STYLES: Record<Permission, { icon: IconComponent; tone: Tone }> = {
  discovery: { icon: Radar, tone: 'accent' },
  apiKeys: { icon: KeyRound, tone: 'warning' },
  view: { icon: Eye, tone: 'accent' },
  logs: { icon: ScrollText, tone: 'warning' },
  control: { icon: Power, tone: 'warning' },
  updates: { icon: ArrowUp, tone: 'warning' },
  alerts: { icon: Bell, tone: 'accent' },
  sync: { icon: RefreshCw, tone: 'accent' },
};
