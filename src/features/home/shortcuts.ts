import type { CapabilityName } from '@media-control/services/model/capabilities';
import type { Href } from 'expo-router';
import Calendar from 'lucide-react-native/icons/calendar';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Inbox from 'lucide-react-native/icons/inbox';

import type { MessageId } from '@/i18n/catalog';
import type { IconComponent } from '@/ui/components/icon';

export type ShortcutId = 'requests' | 'calendar' | 'stats';

interface Shortcut {
  id: ShortcutId;
  href: Href;
  icon: IconComponent;
  /** The message receives `count`, the number of things that await the user on that screen. */
  labelId: MessageId;
  /** The shortcut shows when a service has any of these. */
  capabilities: CapabilityName[];
}

export const SHORTCUTS: readonly Shortcut[] = [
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
