import type { LayoutEntry } from '@/database/settings';

export const HOME_TAB_ID = '(home)';
export const MIN_TAB_COUNT = 2;
export const MAX_TAB_COUNT = 5;

/** Home is always a tab, since it leads to Settings and to every destination that is not one. */
export function isTabSwitchLocked({ id, isVisible }: LayoutEntry, layout: LayoutEntry[]): boolean {
  const tabCount = layout.filter((entry) => entry.isVisible).length;
  return isVisible ? id === HOME_TAB_ID || tabCount <= MIN_TAB_COUNT : tabCount >= MAX_TAB_COUNT;
}
