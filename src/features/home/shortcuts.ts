import type { CapabilityName } from '@media-control/services/model/capabilities';
import Calendar from 'lucide-react-native/icons/calendar';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Inbox from 'lucide-react-native/icons/inbox';
import Stethoscope from 'lucide-react-native/icons/stethoscope';

import type { LayoutEntry } from '@/database/settings';
import { type Destination, DESTINATIONS } from '@/features/shell/destinations';
import type { MessageId } from '@/i18n/catalog';
import type { IconComponent } from '@/ui/components/icon';
import type { Tone } from '@/ui/theme/themes';

export interface Shortcut extends LayoutEntry {
  href: string;
  icon: IconComponent;
  /** The message receives `count`, the number of things that await the user on that screen. */
  labelId: MessageId;
  /** The icon's tone while `count` is positive. Defaults to `accent`. */
  countTone?: Tone;
  /** The shortcut shows when a service has any of these, or always if undefined. */
  capabilities?: CapabilityName[];
}

function createShortcut({ href, icon, labelId, tabLabelId, isTab, capability }: Destination): Shortcut {
  return {
    id: href.slice(1),
    isVisible: isTab,
    href,
    icon,
    labelId: tabLabelId ?? labelId,
    capabilities: capability && [capability],
  };
}

/** In their default order. The shortcut of a tab shows only while that tab is not in the tab bar. */
export const SHORTCUTS: readonly Shortcut[] = [
  ...DESTINATIONS.filter(({ isTab, href }) => isTab && href !== '/').map(createShortcut),
  {
    id: 'doctor',
    isVisible: true,
    href: '/doctor',
    icon: Stethoscope,
    labelId: 'doctor.shortcut',
    countTone: 'warning',
    capabilities: ['downloadClient', 'downloadTracker'],
  },
  {
    id: 'requests',
    isVisible: true,
    href: '/requests',
    icon: Inbox,
    labelId: 'home.shortcut.requests',
    capabilities: ['requestManager'],
  },
  {
    id: 'calendar',
    isVisible: true,
    href: '/calendar',
    icon: Calendar,
    labelId: 'shell.calendar',
    capabilities: ['libraryManager', 'musicManager'],
  },
  {
    id: 'stats',
    isVisible: true,
    href: '/stats',
    icon: ChartColumn,
    labelId: 'home.shortcut.stats',
    capabilities: ['mediaServer', 'libraryManager'],
  },
  ...DESTINATIONS.filter(({ capability }) => capability !== undefined).map(createShortcut),
];
