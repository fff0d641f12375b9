import type { CapabilityName } from '@media-control/services/model/capabilities';
import Calendar from 'lucide-react-native/icons/calendar';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Inbox from 'lucide-react-native/icons/inbox';
import Stethoscope from 'lucide-react-native/icons/stethoscope';

import type { MessageId } from '@/i18n/catalog';
import type { IconComponent } from '@/ui/components/icon';
import type { Tone } from '@/ui/theme/themes';

export type ShortcutId = 'doctor' | 'requests' | 'calendar' | 'stats';

interface Shortcut {
  id: ShortcutId;
  href: string;
  icon: IconComponent;
  /** The message receives `count`, the number of things that await the user on that screen. */
  labelId: MessageId;
  /** The icon's tone while `count` is positive. Defaults to `accent`. */
  countTone?: Tone;
  /** The shortcut shows when a service has any of these. */
  capabilities: CapabilityName[];
}

export const SHORTCUTS: readonly Shortcut[] = [
  {
    id: 'doctor',
    href: '/doctor',
    icon: Stethoscope,
    labelId: 'doctor.shortcut',
    countTone: 'warning',
    capabilities: ['downloadClient', 'libraryManager'],
  },
  {
    id: 'requests',
    href: '/requests',
    icon: Inbox,
    labelId: 'home.shortcut.requests',
    capabilities: ['requestManager'],
  },
  { id: 'calendar', href: '/calendar', icon: Calendar, labelId: 'shell.calendar', capabilities: ['libraryManager'] },
  {
    id: 'stats',
    href: '/stats',
    icon: ChartColumn,
    labelId: 'home.shortcut.stats',
    capabilities: ['mediaServer', 'libraryManager'],
  },
];
