import { useRouter } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import Palette from 'lucide-react-native/icons/palette';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';

import { useRuntime } from '@/connections/runtime-context';
import { useSettings } from '@/connections/use-settings';
import { useSyncRun, useSyncStatus } from '@/features/sync/queries';
import { useI18n } from '@/i18n/use-i18n';
import { Section } from '@/ui/components/layout/section';
import { ListGroup } from '@/ui/components/lists/list-group';
import { ListRow } from '@/ui/components/lists/list-row';
import { Badge } from '@/ui/components/status/badge';
import { IconTile } from '@/ui/components/status/icon-tile';

export function AppSection(): ReactNode {
  const router = useRouter();
  const { formatMessage } = useI18n();
  const { appVersion } = useRuntime().platform;
  const { theme } = useSettings();
  const isSyncEnabled = useSyncStatus()?.backend !== undefined;
  const hasSyncFailed = useSyncRun().isError && isSyncEnabled;

  return (
    <Section title={formatMessage('settings.app')}>
      <ListGroup>
        <ListRow
          leading={<IconTile icon={Palette} />}
          title={formatMessage('settings.appearance')}
          value={formatMessage(`settings.theme.${theme}`)}
          onPress={() => router.push('/settings/appearance')}
        />
        <ListRow
          leading={<IconTile icon={RefreshCw} />}
          title={formatMessage('sync.title')}
          value={hasSyncFailed ? undefined : formatMessage(isSyncEnabled ? 'sync.state.on' : 'sync.state.off')}
          trailing={hasSyncFailed && <Badge tone="warning" label={formatMessage('sync.state.failed')} />}
          onPress={() => router.push('/sync')}
        />
        <ListRow
          leading={<IconTile icon={Info} />}
          title={formatMessage('about.title')}
          value={appVersion}
          onPress={() => router.push('/settings/about')}
        />
      </ListGroup>
    </Section>
  );
}
