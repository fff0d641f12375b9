import { type BlockingState, PAUSE_DURATIONS_MINUTES } from '@media-control/services/model/dns-blocker';
import { minutesToSeconds } from 'date-fns/minutesToSeconds';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { type ServiceResult, useServiceQueries } from '@/connections/queries/use-service-query';
import { useRuntimeState } from '@/connections/runtime-context';
import { selectWriteBlock } from '@/connections/write-gate';
import { useI18n } from '@/i18n/use-i18n';
import { TextButton } from '@/ui/components/controls/text-button';
import { Spinner } from '@/ui/components/feedback/spinner';
import { Icon } from '@/ui/components/icon';
import { ListGroup } from '@/ui/components/lists/list-group';
import { ListRow } from '@/ui/components/lists/list-row';
import { Text } from '@/ui/components/text';
import { useNativeViews } from '@/ui/native-views/native-views';

import type { BlockingCommand } from './blocking-commands';
import { blockingStateQuery, getBlockingPollIntervalMs } from './queries';
import { useBroadcastCommand } from './use-blocking-commands';

/** A failing server's last known status is not counted. */
function countServers(results: ServiceResult<BlockingState>[], status: BlockingState['status']): number {
  return results.filter(({ data, error }) => !error && data?.status === status).length;
}

/**
 * Devices use any of their DNS servers, so a pause is reliable only on all of them.
 * Renders nothing for a single server, or when no server can be paused or resumed.
 */
export function AllServersCard(): ReactNode {
  const { formatMessage } = useI18n();
  const results = useServiceQueries(blockingStateQuery, {}, { pollIntervalMs: getBlockingPollIntervalMs });
  const { mutate, isPending } = useBroadcastCommand(results.map(({ service }) => service));
  const hasWritableServer = useRuntimeState((state) =>
    results.some(({ service }) => !selectWriteBlock(state, service.id)),
  );
  const enabledCount = countServers(results, 'enabled');
  const pausedCount = countServers(results, 'paused');

  if (results.length < 2 || !hasWritableServer || enabledCount + pausedCount === 0) {
    return null;
  }

  const control =
    enabledCount > 0 ? (
      <PauseAllMenu onCommand={mutate} />
    ) : (
      <TextButton label={formatMessage('dns.all.resume')} onPress={() => mutate({ type: 'enable' })} />
    );
  return (
    <ListGroup>
      <ListRow
        title={formatMessage('dns.all.title')}
        subtitle={formatMessage('dns.all.summary', { enabledCount, count: results.length })}
        control={isPending ? <Spinner /> : control}
      />
    </ListGroup>
  );
}

function PauseAllMenu({ onCommand }: { onCommand: (command: BlockingCommand) => void }): ReactNode {
  const { formatMessage, formatDuration } = useI18n();
  const { Menu } = useNativeViews();
  const label = formatMessage('dns.all.pause');
  const items = PAUSE_DURATIONS_MINUTES.map((durationMinutes) => ({
    label: formatMessage('dns.pause.action', { duration: formatDuration(minutesToSeconds(durationMinutes)) }),
    onSelect: () => onCommand({ type: 'pause', durationMinutes }),
  }));

  return (
    <Menu label={label} items={items}>
      <View style={styles.trigger}>
        <Text variant="bodyStrong" color="accent">
          {label}
        </Text>
        <Icon icon={ChevronDown} size={16} color="accent" />
      </View>
    </Menu>
  );
}

const styles = StyleSheet.create((theme) => ({
  trigger: { flexDirection: 'row', alignItems: 'center', gap: theme.spacing.xs, minHeight: theme.sizes.touchTarget },
}));
