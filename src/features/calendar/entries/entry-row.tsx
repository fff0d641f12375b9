import type { CalendarEntry } from '@media-control/services/model/library-manager';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import Disc from 'lucide-react-native/icons/disc-3';
import Ticket from 'lucide-react-native/icons/ticket';
import Tv from 'lucide-react-native/icons/tv';
import type { ReactNode } from 'react';

import { TitleArtwork } from '@/features/titles/title-artwork';
import { useOpenTitle } from '@/features/titles/use-open-title';
import { useI18n } from '@/i18n/use-i18n';
import { ListRow } from '@/ui/components/lists/list-row';
import { Badge } from '@/ui/components/status/badge';

import { formatRelease, isEntryMissing } from './describe-entry';

const KIND_ICONS = { episode: Tv, cinema: Ticket, digital: CloudDownload, disc: Disc };

interface EntryProps {
  entry: CalendarEntry;
  today: string;
}

export function EntryRow({ entry, today }: EntryProps): ReactNode {
  const i18n = useI18n();
  const openTitle = useOpenTitle();

  return (
    <ListRow
      leading={<TitleArtwork image={entry.title.poster} shape="poster" width={40} />}
      title={entry.title.name}
      subtitle={formatRelease(entry, i18n)}
      subtitleIcon={KIND_ICONS[entry.kind]}
      trailing={<EntryBadge entry={entry} today={today} />}
      hasChevron={false}
      onPress={() => openTitle(entry.title)}
    />
  );
}

function EntryBadge({ entry, today }: EntryProps): ReactNode {
  const { formatMessage, formatTime } = useI18n();

  if (entry.hasFile) {
    return <Badge tone="success" icon={Check} label={formatMessage('availability.available')} />;
  }
  if (isEntryMissing(entry, today)) {
    return <Badge tone="warning" label={formatMessage('titleStatus.missing')} />;
  }
  return entry.kind === 'episode' && <Badge tone="accent" icon={Clock} label={formatTime(entry.airsAtMs)} />;
}
