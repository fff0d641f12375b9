import { useRouter } from 'expo-router';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';

import { useSyncRun, useSyncStatus } from '@/features/sync/queries';
import { useI18n } from '@/i18n/use-i18n';
import { Section } from '@/ui/components/layout/section';
import { ListGroup } from '@/ui/components/lists/list-group';
import { ListRow } from '@/ui/components/lists/list-row';
import { Badge } from '@/ui/components/status/badge';
import { IconTile } from '@/ui/components/status/icon-tile';

export function DataSection(): ReactNode {
  const router = useRouter();
  const { formatMessage } = useI18n();
  const isEnabled = useSyncStatus()?.backend !== undefined;
  const hasFailed = useSyncRun().isError && isEnabled;

  return (
    <Section title={formatMessage('sync.settingsSection')}>
      <ListGroup>
        <ListRow
          leading={<IconTile icon={RefreshCw} />}
          title={formatMessage('sync.title')}
          value={hasFailed ? undefined : formatMessage(isEnabled ? 'sync.state.on' : 'sync.state.off')}
          trailing={hasFailed && <Badge tone="warning" label={formatMessage('sync.state.failed')} />}
          onPress={() => router.push('/sync')}
        />
      </ListGroup>
    </Section>
  );
}
