import { uniqBy } from 'es-toolkit/array/uniqBy';
import { useRouter } from 'expo-router';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactNode } from 'react';

import { writeToService } from '@/connections/call-service';
import { useRuntime, useRuntimeState } from '@/connections/runtime-context';
import { useServices } from '@/connections/use-services';
import { selectWriteBlock } from '@/connections/write-gate';
import type { Service } from '@/database/schema/services';
import { useI18n } from '@/i18n/use-i18n';
import { IconButton } from '@/ui/components/controls/icon-button';
import { useIsWide } from '@/ui/theme/use-is-wide';

import type { DownloadEntry } from '../entries/download-entry';
import { isEntryRunning } from '../entries/transfer-summary';
import { useClientStatuses } from '../speed/use-client-statuses';
import { useDownloadCommand } from './use-download-command';

const BULK_ACTIONS = {
  pauseAll: { icon: Pause, methodName: 'pauseAllDownloads', expectedState: 'paused' },
  resumeAll: { icon: Play, methodName: 'resumeAllDownloads', expectedState: 'downloading' },
} as const;

/** Pause all or resume all, and add. They act on the clients that accept writes. */
export function HeaderButtons({ entries }: { entries: DownloadEntry[] }): ReactNode {
  const router = useRouter();
  const { formatMessage } = useI18n();
  const isWide = useIsWide();
  const clients = useServices('downloadClient');
  const statusResults = useClientStatuses();
  const writableIds = useRuntimeState((state) =>
    clients.map(({ id }) => id).filter((id) => !selectWriteBlock(state, id)),
  );

  const isWritable = ({ service }: { service: Service }): boolean => writableIds.includes(service.id);
  const runningEntries = entries.filter(isWritable).filter(isEntryRunning);
  const pausedEntries = entries.filter(isWritable).filter(({ state }) => state === 'paused');
  // A client with an empty queue can be paused too.
  const pausedClients = statusResults
    .filter(isWritable)
    .flatMap(({ service, data }) => (data?.isPaused ? service : []));

  return (
    <>
      {/* A wide window has no Home shortcuts. */}
      {isWide && (
        <IconButton icon={Stethoscope} label={formatMessage('doctor.title')} onPress={() => router.push('/doctor')} />
      )}
      {runningEntries.length > 0 ? (
        <BulkActionButton actionName="pauseAll" entries={runningEntries} />
      ) : (
        <BulkActionButton actionName="resumeAll" entries={pausedEntries} otherClients={pausedClients} />
      )}
      {clients.length > 0 && (
        <IconButton
          icon={Plus}
          label={formatMessage('downloads.add.title')}
          onPress={() => router.push('/downloads/add')}
        />
      )}
    </>
  );
}

interface BulkActionButtonProps {
  actionName: keyof typeof BULK_ACTIONS;
  entries: DownloadEntry[];
  /** Clients to act on besides those of `entries`. */
  otherClients?: Service[];
}

function BulkActionButton({ actionName, entries, otherClients = [] }: BulkActionButtonProps): ReactNode {
  const runtime = useRuntime();
  const { formatMessage } = useI18n();
  const runCommand = useDownloadCommand();
  const { icon, methodName, expectedState } = BULK_ACTIONS[actionName];
  const clients = uniqBy([...entries.map(({ service }) => service), ...otherClients], ({ id }) => id);

  function runOnClient(service: Service): void {
    const entryKeys = entries.filter((entry) => entry.service.id === service.id).map(({ key }) => key);
    runCommand({
      service,
      expectedChange: { entryKeys, state: expectedState },
      write: () =>
        writeToService(runtime, { serviceId: service.id, capability: 'downloadClient' }, (client) =>
          client[methodName](),
        ),
    });
  }

  return (
    clients.length > 0 && (
      <IconButton
        icon={icon}
        label={formatMessage(`downloads.action.${actionName}`)}
        onPress={() => clients.forEach(runOnClient)}
      />
    )
  );
}
