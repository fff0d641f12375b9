import { MAX_BLOB_SIZE_BYTES } from '@media-control/services/model/sync-store';
import { useMutation } from '@tanstack/react-query';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';

import { useRuntime } from '@/connections/runtime-context';
import { useI18n } from '@/i18n/use-i18n';
import type { PickTextFile } from '@/platform/file-picker/pick-text-file';
import { StateMessage } from '@/ui/components/feedback/state-message';
import { ScrollScreen } from '@/ui/navigation/scroll-screen';

import { describeSyncError } from '../describe-sync-error';
import { type Envelope, parseEnvelope } from '../format/envelope';
import { SyncError } from '../sync-error';

/** Resolves to undefined when the user cancels. */
async function pickEnvelope(pickTextFile: PickTextFile): Promise<Envelope | undefined> {
  const file = await pickTextFile({ maxSizeBytes: MAX_BLOB_SIZE_BYTES }).catch(() => {
    // iOS refuses to read a file that is not UTF-8, such as a photo.
    throw new SyncError('foreignFile', 'The file cannot be read as text');
  });
  if (file.status === 'tooLarge') {
    throw new SyncError('tooLarge', `The file has more than ${MAX_BLOB_SIZE_BYTES} bytes`);
  }
  return file.status === 'picked' ? parseEnvelope(file.text) : undefined;
}

export function ChooseFileStep({ onChoose }: { onChoose: (envelope: Envelope | undefined) => void }): ReactNode {
  const { platform } = useRuntime();
  const { formatMessage } = useI18n();
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => pickEnvelope(platform.pickTextFile),
    onSuccess: (envelope) => onChoose(envelope),
  });

  const content = error
    ? describeSyncError(error, formatMessage)
    : {
        icon: RotateCcw,
        title: formatMessage('backup.choose.title'),
        message: formatMessage('backup.choose.message'),
      };
  const label = formatMessage(error ? 'backup.chooseAnother' : 'backup.choose');

  return (
    <ScrollScreen>
      <StateMessage {...content} action={{ label, isLoading: isPending, onPress: mutate }} />
    </ScrollScreen>
  );
}
