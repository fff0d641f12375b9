import { sortBy } from 'es-toolkit/array/sortBy';
import { useRouter } from 'expo-router';

import { useRole } from '@/connections/use-role';
import type { LayoutEntry } from '@/database/settings';
import { useLayout } from '@/features/appearance/layout/use-layout';
import { useIsWide } from '@/ui/theme/use-is-wide';

import { type Destination, DESTINATIONS, getTabRouteName } from './destinations';
import { canOpenPath } from './route-access';

/** `id` is the name of the route in the tab navigator. */
export interface Tab extends Destination, LayoutEntry {}

function createTabs(destination: Destination): Tab[] {
  const id = getTabRouteName(destination);
  return id === undefined ? [] : [{ ...destination, id, isVisible: destination.isTab }];
}

/** Every destination that can be a tab, with the default tabs first. */
export const TABS = sortBy(DESTINATIONS.flatMap(createTabs), [({ isVisible }) => !isVisible]);

export function useTabLayout(): Tab[] {
  return useLayout('tabLayout', TABS);
}

export function useVisibleTabs(): Tab[] {
  const role = useRole();
  return useTabLayout().filter(({ isVisible, href }) => isVisible && canOpenPath(role, href));
}

/** For a screen in a tab. Returns a function that selects the tab of `href`, or pushes `href` if it has none. */
export function useOpenFromTab(): (href: string) => void {
  const router = useRouter();
  const isWide = useIsWide();
  const tabs = useTabLayout();

  return (href) => {
    const tab = tabs.find((candidate) => candidate.href === href);
    if (tab && (tab.isTab || (tab.isVisible && !isWide))) {
      router.navigate(`/${tab.id}`);
    } else {
      router.push(href);
    }
  };
}
