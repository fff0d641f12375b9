import type { IndexerRelease } from '@media-control/services/model/indexer-manager';
import { useMutation } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';

import { writeToService } from '@/connections/call-service';
import type { Runtime } from '@/connections/runtime';
import { useRuntime, useRuntimeState } from '@/connections/runtime-context';
import type { WriteError } from '@/connections/use-service-mutation';
import { hasCapability, useServices } from '@/connections/use-services';
import { selectWriteBlock } from '@/connections/write-gate';
import type { Service } from '@/database/schema/services';
import { hasDownloadFeature } from '@/features/downloads/entries/download-entry';
import { useShowWriteError } from '@/features/service-state/use-show-write-error';
import { useI18n } from '@/i18n/use-i18n';
import { MenuButton } from '@/ui/components/controls/menu-button';
import { showToast } from '@/ui/components/feedback/show-toast';

function sendRelease(runtime: Runtime, target: Service, release: IndexerRelease): Promise<void> {
  const serviceId = target.id;
  return hasCapability(target, 'downloadClient')
    ? writeToService(runtime, { serviceId, capability: 'downloadClient' }, (client) =>
        client.addDownload({ link: release.link }),
      )
    : writeToService(runtime, { serviceId, capability: 'indexerManager' }, async (manager) =>
        manager.grabRelease?.(release),
      );
}

/** Offers the download clients of the release's protocol, and `service` itself if it can grab. */
export function SendButton({ service, release }: { service: Service; release: IndexerRelease }): ReactNode {
  const { formatMessage } = useI18n();
  const router = useRouter();
  const runtime = useRuntime();
  const showWriteError = useShowWriteError();
  const clients = useServices('downloadClient').filter(
    (client) => hasDownloadFeature(client, 'magnetLinks') === (release.protocol === 'torrent'),
  );
  const targets = release.isGrabbable ? [...clients, service] : clients;
  const writeBlocks = useRuntimeState((state) => targets.map(({ id }) => selectWriteBlock(state, id)));
  const { mutate, isPending, isSuccess } = useMutation({
    mutationFn: (target: Service) => sendRelease(runtime, target, release),
    onSuccess: (_, target) =>
      showToast({ kind: 'success', title: formatMessage('indexers.sent', { service: target.name }) }),
    onError: (error: WriteError, target) => showWriteError(target, error),
  });

  const targetItems = targets.map((target, index) => ({
    label: formatMessage(target === service ? 'indexers.sendThrough' : 'indexers.sendTo', { service: target.name }),
    isDisabled: isPending || writeBlocks[index] !== undefined,
    onSelect: () => mutate(target),
  }));
  const addClientItem = {
    label: formatMessage('indexers.addClient'),
    onSelect: () => router.push({ pathname: '/services', params: { capability: 'downloadClient' } }),
  };

  return (
    <MenuButton
      icon={isSuccess ? Check : ArrowDown}
      variant="raised"
      color={isSuccess ? 'success' : 'accent'}
      label={formatMessage('releases.grab', { name: release.name })}
      isLoading={isPending}
      items={targets.length > 0 ? targetItems : [addClientItem]}
    />
  );
}
