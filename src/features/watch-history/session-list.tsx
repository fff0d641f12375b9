import type { ReactNode } from 'react';

import { useServiceQuery } from '@/connections/queries/use-service-query';
import { TRACKED_SESSION_POLL_INTERVAL_MS, trackedSessionsQuery } from '@/connections/queries/watch-tracker-queries';
import type { Service } from '@/database/schema/services';
import { getWatchProgress } from '@/features/home/cards/playable-item';
import { joinDetails } from '@/i18n/join-details';
import { useI18n } from '@/i18n/use-i18n';
import { Section } from '@/ui/components/layout/section';
import { ListGroup } from '@/ui/components/lists/list-group';

import { PlaybackRow } from './playback-row';

/** Renders nothing while nobody is watching, and while the sessions cannot be read. */
export function SessionList({ service }: { service: Service }): ReactNode {
  const { formatMessage } = useI18n();
  const { data: sessions = [], error } = useServiceQuery(
    trackedSessionsQuery,
    { service, parameters: {} },
    { pollIntervalMs: TRACKED_SESSION_POLL_INTERVAL_MS },
  );

  if (error || sessions.length === 0) {
    return null;
  }
  return (
    <Section title={formatMessage('home.row.nowPlaying')}>
      <ListGroup>
        {sessions.map(({ id, item, viewerName, deviceName, isPaused, playMethod }) => (
          <PlaybackRow
            key={id}
            item={item}
            progress={getWatchProgress(item)}
            subtitle={joinDetails([
              viewerName,
              deviceName,
              formatMessage(`home.session.${isPaused ? 'paused' : playMethod}`),
            ])}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
