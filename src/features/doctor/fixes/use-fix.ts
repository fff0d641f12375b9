import type { ImportFile } from '@media-control/services/model/manager-maintenance';
import { useIsMutating, useMutation } from '@tanstack/react-query';

import { useRuntime, useRuntimeState } from '@/connections/runtime-context';
import { selectWriteBlock } from '@/connections/write-gate';
import type { Finding } from '@/database/schema/findings';
import type { Service } from '@/database/schema/services';
import { useShowStorageError } from '@/features/settings/use-show-storage-error';
import { useI18n } from '@/i18n/use-i18n';
import { showToast } from '@/ui/components/feedback/show-toast';

import { selectInvolvedServices } from '../findings/finding-state';
import { FIX_MUTATION_KEY } from '../findings/finding-store';
import { applyFix } from './apply-fix';

const TOAST_KINDS = { applied: 'success', resolved: 'success', changed: 'warning', failed: 'error' } as const;

interface FixOptions {
  /** For a manual import. */
  importFiles?: ImportFile[];
  /** Called when the finding needs nothing more, if the caller is still mounted. */
  onClosed?: () => void;
}

interface Fix {
  startFix: (options?: FixOptions) => void;
  /** Also true for a run that another screen started. */
  isRunning: boolean;
  /** An involved service that accepts no write. */
  blockedService?: Service;
}

export function useFix(finding: Finding): Fix {
  const runtime = useRuntime();
  const { formatMessage } = useI18n();
  const showStorageError = useShowStorageError();
  const mutationKey = [...FIX_MUTATION_KEY, finding.id];
  const isRunning = useIsMutating({ mutationKey }) > 0;
  const blockedService = useRuntimeState((state) =>
    selectInvolvedServices(state.services, finding.diagnosis).find(({ id }) => selectWriteBlock(state, id)),
  );

  const { mutate } = useMutation({
    mutationKey,
    mutationFn: (importFiles: ImportFile[] | undefined) => applyFix(runtime, finding, importFiles),
    onSuccess: (outcome) =>
      showToast({ kind: TOAST_KINDS[outcome], title: formatMessage(`doctor.outcome.${outcome}`) }),
    onError: showStorageError,
  });

  function startFix({ importFiles, onClosed }: FixOptions = {}): void {
    mutate(importFiles, {
      onSuccess: (outcome) => {
        if (outcome === 'applied' || outcome === 'resolved') {
          onClosed?.();
        }
      },
    });
  }

  return { startFix, isRunning, blockedService };
}
