import { Redirect, useNavigation, useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { canUsePaidFeatures } from '@/connections/entitlement';
import { useRuntimeState } from '@/connections/runtime-context';
import { useI18n } from '@/i18n/use-i18n';
import { showToast } from '@/ui/components/feedback/show-toast';
import { ScreenHeader } from '@/ui/navigation/screen-header';

import { NewPinPrompt } from '../pin/new-pin-prompt';
import { setFamilyPin } from '../setup/family-actions';
import { PAYWALL_HREF } from './family-links';
import { useFamily, useFamilyMutation } from './use-family';

export function FamilyPinScreen(): ReactNode {
  const router = useRouter();
  const navigation = useNavigation();
  const { formatMessage } = useI18n();
  const isUnlocked = useRuntimeState(canUsePaidFeatures);
  const existingFamily = useFamily().data;
  const change = useFamilyMutation(setFamilyPin, () => {
    // The user may have closed the screen while the PIN was hashed.
    if (navigation.isFocused()) {
      router.back();
    }
    if (existingFamily) {
      showToast({
        kind: 'success',
        title: formatMessage('family.pin.changed'),
        message: formatMessage('family.pin.changed.message'),
      });
    }
  });

  if (!isUnlocked) {
    return <Redirect href={PAYWALL_HREF} />;
  }
  return (
    <>
      <ScreenHeader title={formatMessage('family.pin')} />
      <NewPinPrompt
        message={formatMessage('family.pin.message')}
        isSaving={change.isPending}
        onConfirm={change.mutate}
      />
    </>
  );
}
