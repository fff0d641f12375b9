import { useRole } from '@/connections/use-role';
import { hasCapability, useServices } from '@/connections/use-services';
import { useLayout } from '@/features/appearance/layout/use-layout';
import { canOpenPath } from '@/features/shell/route-access';
import { TABS, useVisibleTabs } from '@/features/shell/tabs';

import { type Shortcut, SHORTCUTS } from './shortcuts';

interface AvailableShortcuts {
  visibleShortcuts: Shortcut[];
  /** The main screens that are neither a tab nor a visible shortcut, and that nothing else leads to. */
  overflowShortcuts: Shortcut[];
}

/** In the user's order, without the destinations that are tabs. */
export function useShortcutLayout(): Shortcut[] {
  const tabHrefs = useVisibleTabs().map(({ href }) => href);
  return useLayout('shortcutLayout', SHORTCUTS).filter(({ href }) => !tabHrefs.includes(href));
}

export function useAvailableShortcuts(): AvailableShortcuts {
  const role = useRole();
  const services = useServices();

  function isAvailable({ href, capabilities }: Shortcut): boolean {
    const hasService = capabilities?.some((capability) =>
      services.some((service) => hasCapability(service, capability)),
    );
    return (hasService ?? true) && canOpenPath(role, href);
  }

  const shortcuts = useShortcutLayout().filter(isAvailable);
  return {
    visibleShortcuts: shortcuts.filter(({ isVisible }) => isVisible),
    overflowShortcuts: shortcuts.filter(({ isVisible, href }) => !isVisible && TABS.some((tab) => tab.href === href)),
  };
}
