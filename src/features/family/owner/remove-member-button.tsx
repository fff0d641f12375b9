import { useNavigation, useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { useServices } from '@/connections/use-services';
import { WriteBlockNote } from '@/features/service-state/write-block-note';
import { useI18n } from '@/i18n/use-i18n';
import { Button } from '@/ui/components/controls/button';
import { showToast } from '@/ui/components/feedback/show-toast';
import { useConfirm } from '@/ui/components/feedback/use-confirm';

import { planRevocation } from '../setup/account-plan';
import { removeMember } from '../setup/family-actions';
import { describeRevocation } from './describe-revocation';
import type { MemberProps } from './member-loader';
import { useAccountChangeBlocker, useFamilyMutation } from './use-family';

export function RemoveMemberButton({ family, member }: MemberProps): ReactNode {
  const router = useRouter();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { formatMessage } = useI18n();
  const services = useServices();
  const { name } = member;
  const blockedService = useAccountChangeBlocker(services.filter(({ id }) => id in member.accounts));
  const removal = useFamilyMutation(removeMember, () => {
    // The user may have left the screen while the requests ran.
    if (navigation.isFocused()) {
      router.dismissTo('/family');
    }
    showToast({ kind: 'success', title: formatMessage('family.member.removed', { name }) });
  });

  async function confirmAndRemove(): Promise<void> {
    const isConfirmed = await confirm({
      title: formatMessage('family.member.remove.title', { name }),
      message: describeRevocation(planRevocation(family, member, services), formatMessage),
      confirmLabel: formatMessage('common.remove'),
      isDestructive: true,
    });
    if (isConfirmed) {
      removal.mutate(member.id);
    }
  }

  return (
    <>
      <Button
        variant="destructive"
        label={formatMessage('family.member.remove')}
        isLoading={removal.isPending}
        isDisabled={blockedService !== undefined}
        onPress={() => void confirmAndRemove()}
      />
      {blockedService && <WriteBlockNote service={blockedService} />}
    </>
  );
}
