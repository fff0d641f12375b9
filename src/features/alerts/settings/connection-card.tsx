import { useRouter } from 'expo-router';
import Activity from 'lucide-react-native/icons/activity';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactNode } from 'react';

import { useServices } from '@/connections/use-services';
import { useI18n } from '@/i18n/use-i18n';
import { ListGroup } from '@/ui/components/lists/list-group';
import { ListRow } from '@/ui/components/lists/list-row';
import { Badge } from '@/ui/components/status/badge';
import { IconTile } from '@/ui/components/status/icon-tile';

import { useDeliveryStatus } from '../alert-monitor';
import { findRelayService } from '../delivery/alert-services';
import { useRelaySubscription } from '../queries';

const STATUS_TONES = { connected: 'success', connecting: 'neutral', disconnected: 'warning' } as const;

/** The state of the saved transport, and the next step towards alerts that arrive at once. */
export function ConnectionCard({ transport }: { transport: 'relay' | 'ntfy' }): ReactNode {
  const router = useRouter();
  const { formatMessage } = useI18n();
  const { kind } = useDeliveryStatus();
  const relayService = findRelayService(useServices());
  const count = useRelaySubscription(relayService)?.watchedServiceIds.length ?? 0;
  const status = kind === 'connected' || kind === 'connecting' ? kind : 'disconnected';

  return (
    <ListGroup>
      <ListRow
        leading={<IconTile icon={Activity} />}
        title={formatMessage('alerts.status')}
        trailing={<Badge tone={STATUS_TONES[status]} label={formatMessage(`alerts.status.${status}`)} />}
      />
      {transport === 'relay' && !relayService ? (
        <ListRow
          leading={<IconTile icon={ScanLine} tone="accent" />}
          title={formatMessage('alerts.pair')}
          subtitle={formatMessage('alerts.pair.detail')}
          onPress={() => router.push('/scanner')}
        />
      ) : (
        <ListRow
          leading={<IconTile icon={Zap} tone="accent" />}
          title={formatMessage('alerts.sources')}
          subtitle={formatMessage('alerts.sources.detail', { count })}
          onPress={() => router.push('/settings/alert-services')}
        />
      )}
    </ListGroup>
  );
}
