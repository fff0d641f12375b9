import { useRole } from '@/connections/use-role';
import { hasCapability, useServices } from '@/connections/use-services';
import type { LayoutEntry } from '@/database/settings';
import { useLayout } from '@/features/appearance/layout/use-layout';

import { HOME_ROWS } from './row-definitions';
import { HOME_ROW_IDS, type HomeRowId } from './row-ids';

const DEFAULT_ENTRIES = HOME_ROW_IDS.map((id) => ({ id, isVisible: true }));

interface RowLayoutState {
  entries: LayoutEntry<HomeRowId>[];
  visibleRowIds: HomeRowId[];
  /** A row that a service could supply is switched off, and the user may switch it on. */
  hasHiddenRows: boolean;
}

export function useRowLayout(): RowLayoutState {
  const entries = useLayout('homeRowLayout', DEFAULT_ENTRIES);
  const services = useServices();
  const isOwner = useRole() === 'owner';

  return {
    entries,
    visibleRowIds: entries.filter(({ isVisible }) => isVisible).map(({ id }) => id),
    hasHiddenRows:
      isOwner &&
      entries.some(
        ({ id, isVisible }) =>
          !isVisible && services.some((service) => hasCapability(service, HOME_ROWS[id].query.capability)),
      ),
  };
}
