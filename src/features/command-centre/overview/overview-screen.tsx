import { clamp } from 'es-toolkit/math/clamp';
import { useRouter } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Server from 'lucide-react-native/icons/server';
import type { ReactNode } from 'react';

import { useRefresh } from '@/connections/queries/use-refresh';
import { useServices } from '@/connections/use-services';
import { HostCard } from '@/features/host-stats/host-card';
import { NoServiceMessage } from '@/features/service-state/no-service-message';
import { ServiceBanner } from '@/features/service-state/service-banner';
import { useI18n } from '@/i18n/use-i18n';
import { IconButton } from '@/ui/components/controls/icon-button';
import { Grid } from '@/ui/components/layout/grid';
import { useColumnCount } from '@/ui/components/layout/use-column-count';
import { useScreenWidth } from '@/ui/navigation/navigation-metrics';
import { ScreenHeader } from '@/ui/navigation/screen-header';
import { ScrollScreen } from '@/ui/navigation/scroll-screen';
import { useIsWide } from '@/ui/theme/use-is-wide';

import { AttentionList } from './attention-list';
import { listTiles } from './list-tiles';
import { SectionIllustration } from './section-illustration';
import { SECTION_OVERVIEWS } from './section-overviews';
import { SectionSuggestions } from './section-suggestions';
import { useAttention } from './use-attention';

const MIN_TILE_WIDTH = { compact: 136, wide: 200 };
/** A narrower screen would truncate the title, so it shows the tab's label. */
const MIN_FULL_TITLE_WIDTH = 360;
/** With more tiles than this, the screen is full without suggestions. */
const MAX_TILE_COUNT_WITH_SUGGESTIONS = 4;
/** Makes the service picker start with infrastructure instead of media services. */
const PICKER_CAPABILITY = 'hostMonitor';

export function OverviewScreen(): ReactNode {
  const router = useRouter();
  const { formatMessage } = useI18n();
  const { refreshQueries } = useRefresh();
  const columnCount = useColumnCount(useIsWide() ? MIN_TILE_WIDTH.wide : MIN_TILE_WIDTH.compact);
  const titleId = useScreenWidth() >= MIN_FULL_TITLE_WIDTH ? 'command.title' : 'command.tab';
  const tiles = listTiles(useServices());
  const hostTile = tiles.find(({ section }) => section.capability === 'hostMonitor');
  const gridTiles = tiles.filter((tile) => tile !== hostTile);
  const { entries, results } = useAttention(tiles);

  return (
    <>
      <ScreenHeader
        variant="topLevel"
        title={formatMessage(titleId)}
        trailing={
          <IconButton
            icon={Plus}
            label={formatMessage('serviceState.addService')}
            onPress={() => router.push({ pathname: '/services', params: { capability: PICKER_CAPABILITY } })}
          />
        }
      />
      <ScrollScreen width="full" onRefresh={refreshQueries}>
        {tiles.length === 0 && (
          <NoServiceMessage
            capability={PICKER_CAPABILITY}
            icon={Server}
            illustration={<SectionIllustration />}
            title={formatMessage('command.empty.title')}
            message={formatMessage('command.empty.message')}
          />
        )}
        <ServiceBanner results={results} />
        {hostTile && <HostCard {...hostTile} />}
        {entries.length > 0 && <AttentionList entries={entries} />}
        <Grid columnCount={clamp(gridTiles.length, 1, columnCount)}>
          {gridTiles.map(({ section, service }) => {
            const { Tile } = SECTION_OVERVIEWS[section.capability];
            return <Tile key={`${service.id}/${section.capability}`} section={section} service={service} />;
          })}
        </Grid>
        {tiles.length > 0 && tiles.length <= MAX_TILE_COUNT_WITH_SUGGESTIONS && (
          <SectionSuggestions connectedSections={tiles.map(({ section }) => section)} columnCount={columnCount} />
        )}
      </ScrollScreen>
    </>
  );
}
