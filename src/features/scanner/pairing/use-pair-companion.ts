import type { PairingCode } from '@media-control/companion-protocol/pairing-code';
import type { Permission } from '@media-control/companion-protocol/permissions';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useNavigation, useRouter } from 'expo-router';

import { useRuntime } from '@/connections/runtime-context';
import { useLeaveSamplePrompt } from '@/features/services/form/use-leave-sample-prompt';
import { useNetworkNamePrompt } from '@/features/services/form/use-network-name-prompt';
import { useI18n } from '@/i18n/use-i18n';
import { showToast } from '@/ui/components/feedback/show-toast';

import { getCompanionAddress, pairCompanion } from './pair-companion';

/** Pairs with the approved permissions, then continues to discovery, or closes the scanner when it is not possible. */
export function usePairCompanion(code: PairingCode): UseMutationResult<void, Error, Permission[]> {
  const runtime = useRuntime();
  const router = useRouter();
  const navigation = useNavigation();
  const { formatMessage } = useI18n();
  const promptForNetworkName = useNetworkNamePrompt();
  const offerToLeaveSampleMode = useLeaveSamplePrompt();

  async function completePairing(permissions: Permission[]): Promise<void> {
    await promptForNetworkName(getCompanionAddress(code));
    const { id, name } = await pairCompanion(runtime, code, permissions);
    const wasInSampleMode = runtime.store.getState().activeProfile?.isSample === true;
    const isOwnProfileActive = !wasInSampleMode || (await offerToLeaveSampleMode(name));

    // The user may have closed the scanner while the request ran.
    if (!navigation.isFocused()) {
      return;
    }
    if (isOwnProfileActive && permissions.includes('discovery')) {
      router.replace({ pathname: '/scanner/import', params: { serviceId: id } });
    } else {
      router.back();
      showToast({ kind: 'success', title: formatMessage('serviceForm.saved', { service: name }) });
    }
  }

  return useMutation({ mutationFn: completePairing });
}
