import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { flatMapAsync } from 'es-toolkit/array/flatMapAsync';
import { attemptAsync } from 'es-toolkit/util/attemptAsync';

import { writeToService } from '@/connections/call-service';
import type { Runtime } from '@/connections/runtime';
import { useRuntime } from '@/connections/runtime-context';
import type { ServiceMutation } from '@/connections/use-service-mutation';
import type { Service } from '@/database/schema/services';
import { useServiceAction } from '@/features/service-state/use-service-action';
import { useI18n } from '@/i18n/use-i18n';
import { showToast } from '@/ui/components/feedback/show-toast';
import { joinLabels } from '@/ui/components/join-labels';

import { type BlockingCommand, runCommand, runCommandUnlessDisabled } from './blocking-commands';
import { blockingStateQuery } from './queries';

/** Stays pending until the new state has been read, so that a control never returns to the old one in between. */
export function useBlockingCommand(service: Service): ServiceMutation<BlockingCommand, void> {
  const runtime = useRuntime();
  const { queryKey } = blockingStateQuery.getOptions(runtime, { service, parameters: {} });
  return useServiceAction({
    service,
    capability: 'dnsBlocker',
    write: runCommand,
    onSuccess: () => runtime.queryClient.refetchQueries({ queryKey }, { cancelRefetch: false }),
  });
}

/** Returns the services on which `command` failed. */
function broadcastCommand(runtime: Runtime, services: Service[], command: BlockingCommand): Promise<Service[]> {
  return flatMapAsync(services, async (service) => {
    const [error] = await attemptAsync(() =>
      writeToService(runtime, { serviceId: service.id, capability: 'dnsBlocker' }, (blocker) =>
        runCommandUnlessDisabled(blocker, command),
      ),
    );
    return error ? [service] : [];
  });
}

/** Pauses or resumes each of `services` independently, and names those that failed in a toast. */
export function useBroadcastCommand(services: Service[]): UseMutationResult<Service[], Error, BlockingCommand> {
  const runtime = useRuntime();
  const { formatMessage } = useI18n();

  function showOutcome(failedServices: Service[], { type }: BlockingCommand): void {
    if (failedServices.length === 0) {
      showToast({ kind: 'success', title: formatMessage('dns.all.succeeded', { type }) });
      return;
    }
    const succeededCount = services.length - failedServices.length;
    showToast({
      kind: succeededCount > 0 ? 'warning' : 'error',
      title: formatMessage('dns.all.failed.title', {
        type,
        services: joinLabels(failedServices.map(({ name }) => name)),
      }),
      message: formatMessage('dns.all.failed.message', { count: succeededCount }),
    });
  }

  return useMutation({ mutationFn: (command) => broadcastCommand(runtime, services, command), onSuccess: showOutcome });
}
