import type { Indexer } from '@media-control/services/model/indexer-manager';
import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import Pause from 'lucide-react-native/icons/pause';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';

import type { Service } from '@/database/schema/services';
import { useServiceAction } from '@/features/service-state/use-service-action';
import { joinDetails } from '@/i18n/join-details';
import { useI18n } from '@/i18n/use-i18n';
import { Button } from '@/ui/components/controls/button';
import { showToast } from '@/ui/components/feedback/show-toast';
import { ListRow } from '@/ui/components/lists/list-row';
import { IconTile } from '@/ui/components/status/icon-tile';
import { useDetailFormatter } from '@/ui/use-detail-formatter';

import { STATUS_TONES } from './describe-indexers';

const STATUS_ICONS = { healthy: Check, failing: X, untested: Minus, disabled: Pause };

export function IndexerRow({ service, indexer }: { service: Service; indexer: Indexer }): ReactNode {
  const { id, name, protocol, status, usage } = indexer;
  const { formatMessage } = useI18n();
  const formatDetails = useDetailFormatter();
  const { mutate, isPending, writeBlock } = useServiceAction({
    service,
    capability: 'indexerManager',
    write: (manager) => manager.testIndexer({ indexerId: id }),
    onSuccess: ({ isPassed, message }) =>
      showToast({
        kind: isPassed ? 'success' : 'error',
        title: formatMessage(isPassed ? 'indexers.working' : 'indexers.failing', { name }),
        message,
      }),
  });
  const latencyMs = status === 'healthy' ? usage?.responseTimeMs : undefined;
  const health = joinDetails([
    formatMessage(`indexers.status.${status}`),
    latencyMs ? formatMessage('serviceTest.latency', { latencyMs }) : undefined,
  ]);

  return (
    <ListRow
      leading={<IconTile icon={STATUS_ICONS[status]} tone={STATUS_TONES[status]} />}
      title={name}
      subtitle={formatDetails([health, protocol === 'usenet' ? formatMessage('releases.usenet') : undefined])}
      control={
        status !== 'disabled' && (
          <Button
            variant="secondary"
            size="medium"
            label={formatMessage('indexers.test')}
            aria-label={formatMessage('indexers.testNamed', { name })}
            isLoading={isPending}
            isDisabled={writeBlock !== undefined}
            onPress={() => mutate()}
          />
        )
      }
    />
  );
}
