import type { ReactNode } from 'react';

import { useConnectionSummary } from '@/connections/use-services';
import type { SectionOverview, TileProps } from '@/features/command-centre/command-section';
import { OverviewTile } from '@/features/command-centre/overview/overview-tile';
import { useI18n } from '@/i18n/use-i18n';

import { useSavedCommands } from './saved-commands/use-saved-commands';

function TerminalTile({ section, service }: TileProps): ReactNode {
  const { formatMessage, formatNumber } = useI18n();
  const commands = useSavedCommands(service.id);
  const { activeRoute = 'none', error } = useConnectionSummary(service.id) ?? {};

  return (
    <OverviewTile
      section={section}
      result={{ service, data: commands, error, isLoading: commands === undefined }}
      getSummary={({ length }) => ({
        value: formatNumber(length),
        unit: formatMessage('savedCommands.unit', { count: length }),
        detail: activeRoute === 'none' ? undefined : formatMessage(`serviceForm.address.${activeRoute}`),
      })}
    />
  );
}

export const terminalOverview: SectionOverview = {
  Tile: TerminalTile,
  attentionSources: [],
};
