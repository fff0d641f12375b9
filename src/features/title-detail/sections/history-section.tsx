import type { HistoryEvent } from '@media-control/services/model/library-manager';
import { orderBy } from 'es-toolkit/array/orderBy';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import type { ComponentProps, ReactNode } from 'react';

import { formatEpisodes } from '@/features/titles/format-episodes';
import { joinDetails } from '@/i18n/join-details';
import { useI18n } from '@/i18n/use-i18n';
import { Section } from '@/ui/components/layout/section';
import { ListRow } from '@/ui/components/lists/list-row';
import { IconTile } from '@/ui/components/status/icon-tile';
import { useNowMs } from '@/ui/use-now-ms';

import { PagedListGroup } from '../paged-list-group';
import type { ManagerRecord } from '../records/title-records';

const INITIAL_EVENT_COUNT = 4;

const EVENT_TILES: Record<HistoryEvent['kind'], ComponentProps<typeof IconTile>> = {
  grabbed: { icon: ArrowDown, tone: 'accent' },
  imported: { icon: Check, tone: 'success' },
  failed: { icon: X, tone: 'danger' },
  deleted: { icon: Trash },
  renamed: { icon: Pencil },
  ignored: { icon: Ban },
};

export function HistorySection({ records }: { records: ManagerRecord[] }): ReactNode {
  const i18n = useI18n();
  const nowMs = useNowMs();
  const events = records.flatMap(({ service, history }) => history.map((event) => ({ ...event, service })));

  if (events.length === 0) {
    return null;
  }
  return (
    <Section size="large" title={i18n.formatMessage('title.history')}>
      <PagedListGroup
        items={orderBy(events, ['occurredAtMs'], ['desc'])}
        initialRowCount={INITIAL_EVENT_COUNT}
        renderRow={(event) => (
          <ListRow
            key={event.service.id + event.id}
            leading={<IconTile {...EVENT_TILES[event.kind]} />}
            title={joinDetails([
              i18n.formatMessage(`title.history.${event.kind}`),
              formatEpisodes(event.episodes, i18n),
            ])}
            subtitle={joinDetails([
              i18n.formatAge(event.occurredAtMs, nowMs),
              event.quality,
              records.length > 1 ? event.service.name : event.indexerName,
            ])}
          />
        )}
      />
    </Section>
  );
}
