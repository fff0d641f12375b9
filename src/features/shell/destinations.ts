import type { CapabilityName } from '@media-control/services/model/capabilities';
import type { NavigationState } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import Calendar from 'lucide-react-native/icons/calendar';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import CircleArrowDown from 'lucide-react-native/icons/circle-arrow-down';
import Compass from 'lucide-react-native/icons/compass';
import House from 'lucide-react-native/icons/house';
import Inbox from 'lucide-react-native/icons/inbox';
import LibraryBig from 'lucide-react-native/icons/library-big';
import Lock from 'lucide-react-native/icons/lock';
import Server from 'lucide-react-native/icons/server';
import Settings from 'lucide-react-native/icons/settings';

import { COMMAND_SECTIONS } from '@/features/command-centre/sections';
import { COLLECTIONS } from '@/features/library/collections';
import type { MessageId } from '@/i18n/catalog';

export interface Destination {
  /** The name of the route in the tab navigator if `isTab`, else in the root navigator. */
  routeName: string;
  href: string;
  labelId: MessageId;
  /** Replaces `labelId` in the tab bar. */
  tabLabelId?: MessageId;
  icon: LucideIcon;
  /** The destination lives in the tab navigator, and is in the tab bar by default. */
  isTab: boolean;
  /** A second route of a pushed screen, in the tab navigator, for when the user makes it a tab. */
  optionalTabRouteName?: string;
  /** The sidebar lists the destination only while a service has it. */
  capability?: CapabilityName;
}

/** In the order of the sidebar. */
export const ENTERTAINMENT_DESTINATIONS: readonly Destination[] = [
  { routeName: '(home)', href: '/', labelId: 'shell.home', icon: House, isTab: true },
  { routeName: 'discover', href: '/discover', labelId: 'shell.discover', icon: Compass, isTab: true },
  { routeName: 'library', href: '/library', labelId: 'shell.library', icon: LibraryBig, isTab: true },
  ...COLLECTIONS.map(({ path, titleId, icon, capability }) => ({
    routeName: `${path}/index`,
    href: `/${path}`,
    labelId: titleId,
    icon,
    isTab: false,
    capability,
  })),
  {
    routeName: 'requests',
    href: '/requests',
    labelId: 'shell.requests',
    icon: Inbox,
    isTab: false,
    optionalTabRouteName: 'requests-tab',
  },
  { routeName: 'downloads', href: '/downloads', labelId: 'shell.downloads', icon: CircleArrowDown, isTab: true },
  {
    routeName: 'calendar',
    href: '/calendar',
    labelId: 'shell.calendar',
    icon: Calendar,
    isTab: false,
    optionalTabRouteName: 'calendar-tab',
  },
  {
    routeName: 'stats',
    href: '/stats',
    labelId: 'shell.stats',
    tabLabelId: 'home.shortcut.stats',
    icon: ChartColumn,
    isTab: false,
    optionalTabRouteName: 'stats-tab',
  },
];

export const COMMAND_DESTINATIONS: readonly Destination[] = [
  {
    routeName: 'command',
    href: '/command',
    labelId: 'command.overview',
    tabLabelId: 'command.tab',
    icon: Server,
    isTab: true,
  },
  ...COMMAND_SECTIONS.map(({ path, titleId, icon, capability, staysMounted }) => ({
    routeName: staysMounted ? path : `${path}/index`,
    href: `/${path}`,
    labelId: titleId,
    icon,
    isTab: false,
    capability,
  })),
];

export const SETTINGS_DESTINATION: Destination = {
  routeName: 'settings/index',
  href: '/settings',
  labelId: 'shell.settings',
  icon: Settings,
  isTab: false,
};

/** Replaces Settings for a member. It is a modal, so it is never the selected destination. */
export const FAMILY_MODE_DESTINATION: Destination = {
  routeName: 'family-mode',
  href: '/family-mode',
  labelId: 'familyMode.title',
  icon: Lock,
  isTab: false,
};

export const DESTINATIONS = [...ENTERTAINMENT_DESTINATIONS, ...COMMAND_DESTINATIONS, SETTINGS_DESTINATION];

/** For a route directory without a destination, the directory of the destination from which it opens. */
const PARENT_DIRECTORIES: Record<string, string> = {
  companion: 'containers',
  family: 'settings',
  'routing-rules': 'settings',
  sync: 'settings',
};

/** Maps `containers/logs` to `containers/index`. */
function getIndexRouteName(routeName: string): string {
  const [directory = '', fileName] = routeName.split('/');
  if (fileName === undefined) {
    return routeName;
  }
  return `${PARENT_DIRECTORIES[directory] ?? directory}/index`;
}

function findDestination(routeName = ''): Destination | undefined {
  const indexRouteName = getIndexRouteName(routeName);
  return DESTINATIONS.find((destination) =>
    [destination.routeName, getTabRouteName(destination)].includes(indexRouteName),
  );
}

/** Undefined for a destination that cannot be a tab. */
export function getTabRouteName({ isTab, routeName, optionalTabRouteName }: Destination): string | undefined {
  return isTab ? routeName : optionalTabRouteName;
}

/** Returns the topmost destination in the root stack, so that it stays selected under the screens pushed from it. */
export function findSelectedDestination(rootRoutes: NavigationState['routes']): Destination | undefined {
  return rootRoutes
    .map(({ name, state }) => findDestination(state === undefined ? name : state.routes[state.index ?? 0]?.name))
    .findLast((destination) => destination !== undefined);
}
