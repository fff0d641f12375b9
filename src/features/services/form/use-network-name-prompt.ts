import { requiresTrustedNetwork } from '@/connections/routing/network-trust';
import type { Runtime } from '@/connections/runtime';
import { useRuntime } from '@/connections/runtime-context';
import type { ServiceAddress } from '@/database/schema/services';
import { useI18n } from '@/i18n/use-i18n';
import { useConfirm } from '@/ui/components/feedback/use-confirm';

/** A runtime lasts for one launch, and so does a refusal. */
const runtimesWithRefusal = new WeakSet<Runtime>();

/** Returns a function that asks for permission to read the Wi-Fi name, if trust in `localAddress` depends on it. */
export function useNetworkNamePrompt(): (localAddress: ServiceAddress | undefined) => Promise<void> {
  const runtime = useRuntime();
  const confirm = useConfirm();
  const { formatMessage } = useI18n();
  const { networkMonitor } = runtime.platform;

  return async (localAddress) => {
    const needsHomeNetwork = localAddress && requiresTrustedNetwork(localAddress.url);
    if (!needsHomeNetwork || runtimesWithRefusal.has(runtime)) {
      return;
    }
    const network = await networkMonitor.getNetwork();
    if (network.type !== 'lan' || network.name !== null) {
      return;
    }

    const isAccepted = await confirm({
      title: formatMessage('serviceDialog.networkName.title'),
      message: formatMessage('serviceDialog.networkName.message'),
      confirmLabel: formatMessage('common.continue'),
      cancelLabel: formatMessage('serviceDialog.notNow'),
    });
    if (!isAccepted || !(await networkMonitor.requestNetworkNamePermission())) {
      runtimesWithRefusal.add(runtime);
    }
  };
}
