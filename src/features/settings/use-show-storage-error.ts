import { useI18n } from '@/i18n/use-i18n';
import { showToast } from '@/ui/components/feedback/show-toast';

/** Returns a function that reports a failed write to the local database in a toast. */
export function useShowStorageError(): () => void {
  const { formatMessage } = useI18n();

  return () =>
    showToast({
      kind: 'error',
      title: formatMessage('settings.storageError.title'),
      message: formatMessage('settings.storageError.message'),
    });
}
