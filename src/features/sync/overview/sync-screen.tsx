import Server from 'lucide-react-native/icons/server';
import type { ReactNode } from 'react';

import { useI18n } from '@/i18n/use-i18n';
import { Columns } from '@/ui/components/layout/columns';
import { ListSkeleton } from '@/ui/components/lists/list-skeleton';
import { ScreenHeader } from '@/ui/navigation/screen-header';
import { ScrollScreen } from '@/ui/navigation/scroll-screen';

import { getServerName } from '../describe-sync-error';
import { type SyncStatus, useSyncStatus } from '../queries';
import { BackupSection } from './backup-section';
import { ScopeSection } from './scope-section';
import { StatusCard } from './status-card';
import { SyncControls } from './sync-controls';
import { SyncProgressCard } from './sync-progress-card';

function SyncSummary({ status }: { status: SyncStatus }): ReactNode {
  const { backend } = status;
  const { formatMessage } = useI18n();

  return backend ? (
    <SyncProgressCard backend={backend} serverName={getServerName(backend, status)} />
  ) : (
    <StatusCard
      icon={Server}
      tone="accent"
      title={formatMessage('sync.introduction.title')}
      message={formatMessage('sync.introduction.message')}
    />
  );
}

export function SyncScreen(): ReactNode {
  const { formatMessage } = useI18n();
  const status = useSyncStatus();

  return (
    <>
      <ScreenHeader title={formatMessage('sync.title')} />
      <ScrollScreen width="full">
        {status ? <SyncSummary status={status} /> : <ListSkeleton />}
        <Columns
          primary={
            <>
              {status && <SyncControls status={status} />}
              <BackupSection />
            </>
          }
          secondary={<ScopeSection />}
        />
      </ScrollScreen>
    </>
  );
}
