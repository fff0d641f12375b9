import type { ScheduledRelease } from '@media-control/services/model/calendar';
import { useRouter } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import Disc from 'lucide-react-native/icons/disc-3';
import Music from 'lucide-react-native/icons/music';
import Ticket from 'lucide-react-native/icons/ticket';
import Tv from 'lucide-react-native/icons/tv';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { getArtistHref } from '@/features/music/artist-link';
import { useOpenTitle } from '@/features/titles/use-open-title';
import { useI18n } from '@/i18n/use-i18n';
import { ListRow } from '@/ui/components/lists/list-row';
import { Badge } from '@/ui/components/status/badge';
import { Text } from '@/ui/components/text';

import { formatRelease, isEntryMissing } from './describe-entry';
import { EntryArtwork } from './entry-artwork';
import { getEntryName } from './merge-entries';

const KIND_ICONS = { episode: Tv, cinema: Ticket, digital: CloudDownload, disc: Disc, album: Music };

interface EntryProps {
  entry: ScheduledRelease;
  today: string;
}

export function EntryRow({ entry, today, hasOverview }: EntryProps & { hasOverview: boolean }): ReactNode {
  const i18n = useI18n();
  const router = useRouter();
  const openTitle = useOpenTitle();
  const Trailing = hasOverview ? OverviewWithBadge : EntryBadge;

  return (
    <ListRow
      leading={<EntryArtwork entry={entry} width={40} />}
      title={getEntryName(entry)}
      subtitle={formatRelease(entry, i18n)}
      subtitleIcon={KIND_ICONS[entry.kind]}
      trailing={<Trailing entry={entry} today={today} />}
      hasChevron={false}
      onPress={() => (entry.kind === 'album' ? router.push(getArtistHref(entry.album)) : openTitle(entry.title))}
    />
  );
}

function OverviewWithBadge({ entry, today }: EntryProps): ReactNode {
  return (
    <View style={styles.columns}>
      <Text variant="caption" color="textSecondary" numberOfLines={3} style={styles.overview}>
        {entry.kind !== 'album' && entry.title.overview}
      </Text>
      <View style={styles.badge}>
        <EntryBadge entry={entry} today={today} />
      </View>
    </View>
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

const styles = StyleSheet.create((theme) => ({
  columns: { width: '66%', flexDirection: 'row', alignItems: 'center', gap: theme.spacing.md },
  overview: { flex: 1 },
  badge: { minWidth: 92, alignItems: 'flex-end' },
}));
