import type { ReactNode } from 'react';

import type { TileProps } from '@/features/command-centre/command-section';
import { OverviewTile } from '@/features/command-centre/overview/overview-tile';
import { useI18n } from '@/i18n/use-i18n';

/** Leads to the locked state, and reads nothing from the companion. */
export function LockedTile({ section, service }: TileProps): ReactNode {
  const { formatMessage } = useI18n();
  const summary = {
    value: formatMessage('settings.plan.pro'),
    unit: formatMessage('companion.locked.tileUnit'),
  };

  return (
    <OverviewTile section={section} result={{ service, data: summary, isLoading: false }} getSummary={() => summary} />
  );
}
