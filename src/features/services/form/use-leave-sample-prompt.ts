import { leaveSampleMode } from '@/connections/profile-actions';
import { useRuntime } from '@/connections/runtime-context';
import { useI18n } from '@/i18n/use-i18n';
import { useConfirm } from '@/ui/components/feedback/use-confirm';

/** Returns a function that offers to leave sample mode after a service was saved, and resolves to whether it was left. */
export function useLeaveSamplePrompt(): (serviceName: string) => Promise<boolean> {
  const runtime = useRuntime();
  const confirm = useConfirm();
  const { formatMessage } = useI18n();

  return async (serviceName) => {
    const isAccepted = await confirm({
      title: formatMessage('serviceDialog.leaveSample.title'),
      message: formatMessage('serviceDialog.leaveSample.message', { service: serviceName }),
      confirmLabel: formatMessage('serviceDialog.leaveSample.confirm'),
      cancelLabel: formatMessage('serviceDialog.notNow'),
    });
    if (isAccepted) {
      await leaveSampleMode(runtime);
    }
    return isAccepted;
  };
}
