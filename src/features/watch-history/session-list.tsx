import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useServiceQuery } from '@/connections/queries/use-service-query';
import { TRACKED_SESSION_POLL_INTERVAL_MS, trackedSessionsQuery } from '@/connections/queries/watch-tracker-queries';
import type { Service } from '@/database/schema/services';
import { getWatchProgress } from '@/features/home/cards/playable-item';
import { joinDetails } from '@/i18n/join-details';
import { useI18n } from '@/i18n/use-i18n';
import { SectionHeader } from '@/ui/components/layout/section-header';
import { ListGroup } from '@/ui/components/lists/list-group';
import { useDetailFormatter } from '@/ui/use-detail-formatter';

import { PlaybackRow } from './playback-row';

/** Renders nothing while nobody is watching, and while the sessions cannot be read. */
export function SessionList({ service }: { service: Service }): ReactNode {
  const { formatMessage } = useI18n();
  const formatDetails = useDetailFormatter();
  const { data: sessions = [], error } = useServiceQuery(
    trackedSessionsQuery,
    { service, parameters: {} },
    { pollIntervalMs: TRACKED_SESSION_POLL_INTERVAL_MS },
  );

  if (error || sessions.length === 0) {
    return null;
  }
  return (
    <View style={styles.section}>
      <SectionHeader title={formatMessage('home.row.nowPlaying')} />
      <ListGroup>
        {sessions.map(({ id, item, viewerName, deviceName, isPaused, playMethod }) => (
          <PlaybackRow
            key={id}
            item={item}
            progress={getWatchProgress(item)}
            subtitle={formatDetails([
              joinDetails([viewerName, deviceName]),
              formatMessage(`home.session.${isPaused ? 'paused' : playMethod}`),
            ])}
          />
        ))}
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  // A `Section` has top padding, which would put this heading below the one of the adjacent column.
  section: { gap: theme.spacing.sm },
}));
