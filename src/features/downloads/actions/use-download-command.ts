import { type MutationState, useMutation, useMutationState } from '@tanstack/react-query';

import type { ServiceResult } from '@/connections/queries/use-service-query';
import type { Service } from '@/database/schema/services';
import { useShowWriteError } from '@/features/service-state/use-show-write-error';
import { playSelectionHaptic } from '@/ui/haptics';

import { type ExpectedChange, isWriteReported } from '../entries/expected-changes';

const MUTATION_KEY = ['downloadCommand'];

/** Keeps a command after its row or sheet has unmounted, until a poll can report its result. */
const RETENTION_MS = 30_000;

interface DownloadCommand {
  /** The service that lists the changed entries. */
  service: Service;
  expectedChange: ExpectedChange;
  write: () => Promise<unknown>;
}

/** Returns a function that runs a command. A failure becomes a toast. */
export function useDownloadCommand(): (command: DownloadCommand) => void {
  const showWriteError = useShowWriteError();

  return useMutation({
    mutationKey: MUTATION_KEY,
    gcTime: RETENTION_MS,
    mutationFn: async ({ write }: DownloadCommand) => {
      playSelectionHaptic();
      await write();
      return { writtenAtMs: Date.now() };
    },
    onError: (error, { service }) => showWriteError(service, error),
  }).mutate;
}

/** The changes of the commands that have not failed and that `results` are too old to include. */
export function useExpectedChanges(results: ServiceResult<unknown>[]): ExpectedChange[] {
  const mutations = useMutationState<MutationState<{ writtenAtMs: number }, Error, DownloadCommand>>({
    filters: { mutationKey: MUTATION_KEY },
  });

  return mutations.flatMap(({ status, data, variables: command }) => {
    const readAtMs = results.find(({ service }) => service.id === command?.service.id)?.updatedAtMs;
    return command && status !== 'error' && !isWriteReported(data?.writtenAtMs, readAtMs) ? command.expectedChange : [];
  });
}
