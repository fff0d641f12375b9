import type { ReactNode } from 'react';

import { useRefresh } from '@/connections/queries/use-refresh';
import { getViewerName, useViewerChoices } from '@/features/home/use-viewer-choices';
import { ViewerPicker } from '@/features/home/viewer-picker';
import { useI18n } from '@/i18n/use-i18n';
import { ScreenHeader } from '@/ui/navigation/screen-header';
import { ScrollScreen } from '@/ui/navigation/scroll-screen';
import { useIsWide } from '@/ui/theme/use-is-wide';

import { StatsContent } from './stats-content';

export function StatsScreen(): ReactNode {
  const { formatMessage } = useI18n();
  const { refreshQueries } = useRefresh();
  const isWide = useIsWide();
  const viewerChoices = useViewerChoices();

  return (
    <>
      <ScreenHeader
        variant="topLevel"
        title={formatMessage('shell.stats')}
        subtitle={formatMessage('stats.subtitle')}
        trailing={<ViewerPicker choices={viewerChoices} variant="surface" isCompact={!isWide} />}
      />
      <ScrollScreen width="full" onRefresh={refreshQueries}>
        <StatsContent viewerName={getViewerName(viewerChoices)} />
      </ScrollScreen>
    </>
  );
}
