import { useRuntimeState } from '@/connections/runtime-context';
import { useRole } from '@/connections/use-role';
import type { LayoutEntry } from '@/database/settings';

import { resolveLayout } from './resolve-layout';

export type LayoutSetting = 'tabLayout' | 'shortcutLayout' | 'homeRowLayout';

/** A member cannot edit a layout, and so always gets the default. */
export function useLayout<Item extends LayoutEntry>(setting: LayoutSetting, defaultItems: readonly Item[]): Item[] {
  const storedLayout = useRuntimeState(({ settings }) => settings[setting]);
  const isOwner = useRole() === 'owner';
  return resolveLayout(defaultItems, isOwner ? storedLayout : []);
}
