import { skipToken, useQuery } from '@tanstack/react-query';

import { useRuntime } from '@/connections/runtime-context';
import { useActiveProfile } from '@/connections/use-active-profile';
import type { Database } from '@/database/database';
import { listAlerts } from '@/database/repositories/alert-repository';
import { readAlertPreferences, readRelaySubscription } from '@/database/repositories/alert-settings-repository';
import type { AlertPreferences, RelaySubscription, StoredAlert } from '@/database/schema/alerts';
import type { Service } from '@/database/schema/services';
import { useNowMs } from '@/ui/use-now-ms';

import { ALERT_QUERY_KEYS } from './query-keys';

function useProfileQuery<Data>(
  name: keyof typeof ALERT_QUERY_KEYS,
  read: (database: Database, profileId: string) => Promise<Data>,
): Data | undefined {
  const { database } = useRuntime();
  const profileId = useActiveProfile()?.id;

  return useQuery({
    queryKey: [...ALERT_QUERY_KEYS[name], profileId],
    queryFn: profileId === undefined ? skipToken : () => read(database, profileId),
    // The sample profile is reset under the same id, so a result must not outlive its screens.
    gcTime: 0,
    throwOnError: true,
  }).data;
}

/** Undefined until they have been read, and during Onboarding. */
export function useAlertPreferences(): AlertPreferences | undefined {
  return useProfileQuery('preferences', readAlertPreferences);
}

export function useRelaySubscription(relayService: Service | undefined): RelaySubscription | undefined {
  const { database } = useRuntime();

  return useQuery({
    queryKey: [...ALERT_QUERY_KEYS.subscription, relayService?.id],
    queryFn: relayService ? () => readRelaySubscription(database, relayService.id) : skipToken,
    throwOnError: true,
  }).data;
}

/** Newest first. A digest appears at its scheduled time. */
export function useInboxAlerts(): StoredAlert[] | undefined {
  const nowMs = useNowMs();
  return useProfileQuery('inbox', listAlerts)?.filter(
    ({ status, alert }) => status !== 'cleared' && (alert.event !== 'digest' || alert.occurredAtMs <= nowMs),
  );
}
