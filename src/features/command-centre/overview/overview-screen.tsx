import { useRouter } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { useRefresh } from '@/connections/queries/use-refresh';
import { hasCapability, useServices } from '@/connections/use-services';
import { ServiceBanner } from '@/features/service-state/service-banner';
import { useI18n } from '@/i18n/use-i18n';
import { IconButton } from '@/ui/components/controls/icon-button';
import { Grid } from '@/ui/components/layout/grid';
import { useColumnCount } from '@/ui/components/layout/use-column-count';
import { ScreenHeader } from '@/ui/navigation/screen-header';
import { ScrollScreen } from '@/ui/navigation/scroll-screen';

import { COMMAND_SECTIONS } from '../sections';
import { AttentionList } from './attention-list';
import { useAttention } from './use-attention';

const MIN_TILE_WIDTH = 150;

export function OverviewScreen(): ReactNode {
  const router = useRouter();
  const { formatMessage } = useI18n();
  const { refreshQueries } = useRefresh();
  const columnCount = useColumnCount(MIN_TILE_WIDTH);
  const services = useServices();
  const tiles = COMMAND_SECTIONS.flatMap((section) =>
    services.filter((service) => hasCapability(service, section.capability)).map((service) => ({ section, service })),
  );
  const { entries, results } = useAttention(tiles);

  return (
    <>
      <ScreenHeader
        variant="topLevel"
        title={formatMessage('command.title')}
        trailing={
          <IconButton
            icon={Plus}
            label={formatMessage('serviceState.addService')}
            onPress={() => router.push('/services')}
          />
        }
      />
      <ScrollScreen width="full" onRefresh={refreshQueries}>
        <ServiceBanner results={results} />
        {entries.length > 0 && <AttentionList entries={entries} />}
        <Grid columnCount={columnCount}>
          {tiles.map(({ section, service }) => (
            <section.Tile key={`${service.id}/${section.capability}`} section={section} service={service} />
          ))}
        </Grid>
      </ScrollScreen>
    </>
  );
}
