import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { useRuntime } from '@/connections/runtime-context';
import { useShowStorageError } from '@/features/settings/use-show-storage-error';
import { useI18n } from '@/i18n/use-i18n';
import { useConfirm } from '@/ui/components/feedback/use-confirm';
import { Section } from '@/ui/components/layout/section';
import { ListGroup } from '@/ui/components/lists/list-group';
import { ListRow } from '@/ui/components/lists/list-row';
import { SwitchRow } from '@/ui/components/lists/switch-row';
import { useNowMs } from '@/ui/use-now-ms';

import { getServerName } from '../describe-sync-error';
import { deleteSyncConfiguration } from '../engine/sync-configuration';
import { reloadSyncStatus, type SyncStatus } from '../queries';

export function SyncControls({ status }: { status: SyncStatus }): ReactNode {
  const { backend, lastSyncedAtMs } = status;
  const runtime = useRuntime();
  const router = useRouter();
  const confirm = useConfirm();
  const showStorageError = useShowStorageError();
  const { formatMessage, formatAge } = useI18n();
  const nowMs = useNowMs();

  function openSetup(): void {
    router.push('/sync/setup');
  }

  async function disableSync(): Promise<void> {
    const isConfirmed = await confirm({
      title: formatMessage('sync.disable.title'),
      message: formatMessage('sync.disable.message'),
      confirmLabel: formatMessage('sync.disable.confirm'),
    });
    if (isConfirmed) {
      await deleteSyncConfiguration(runtime).catch(showStorageError);
      await reloadSyncStatus(runtime);
    }
  }

  return (
    <Section title={formatMessage('sync.section')}>
      <ListGroup>
        <SwitchRow
          title={formatMessage('sync.toggle')}
          value={backend !== undefined}
          onValueChange={(isEnabled) => (isEnabled ? openSetup() : void disableSync())}
        />
        {backend && (
          <ListRow
            title={formatMessage('sync.server')}
            value={getServerName(backend, status) ?? formatMessage('common.notSet')}
            onPress={openSetup}
          />
        )}
        {backend && lastSyncedAtMs !== undefined && (
          <ListRow title={formatMessage('sync.lastSync')} value={formatAge(lastSyncedAtMs, nowMs)} />
        )}
      </ListGroup>
    </Section>
  );
}
