import { useRouter } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TabletSmartphone from 'lucide-react-native/icons/tablet-smartphone';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';

import { WriteBlockNote } from '@/features/service-state/write-block-note';
import { useI18n } from '@/i18n/use-i18n';
import { StateMessage } from '@/ui/components/feedback/state-message';
import { Columns } from '@/ui/components/layout/columns';
import { ListGroup } from '@/ui/components/lists/list-group';
import { ListRow } from '@/ui/components/lists/list-row';
import { IconTile } from '@/ui/components/status/icon-tile';
import { ScreenHeader } from '@/ui/navigation/screen-header';
import { ScrollScreen } from '@/ui/navigation/scroll-screen';

import { createInvite } from '../invite/create-invite';
import { hasUsableAccounts, listServicesToProvision } from '../setup/account-plan';
import { reconcileAccounts } from '../setup/family-actions';
import { hasManagedAccounts } from '../sharing';
import { AccessSection } from './access-section';
import { InviteCard } from './invite-card';
import { LinkedAccountsSection } from './linked-accounts-section';
import { MemberLoader, type MemberProps } from './member-loader';
import { RemoveMemberButton } from './remove-member-button';
import { useAccountChangeBlocker, useFamilyMutation } from './use-family';

/** The invite, or what it still lacks. */
function MemberInvite({ family, member }: MemberProps): ReactNode {
  const router = useRouter();
  const { formatMessage } = useI18n();
  const reconciliation = useFamilyMutation(reconcileAccounts);
  const blockedService = useAccountChangeBlocker(listServicesToProvision(family, member));
  const { pinHash } = family.secrets;
  const title = formatMessage('family.invite.notReady', { name: member.name });

  if (family.sharedServices.length === 0) {
    return <StateMessage layout="card" icon={Users} title={title} message={formatMessage('family.invite.noService')} />;
  }
  if (!hasUsableAccounts(family, member)) {
    return (
      <>
        <StateMessage
          layout="card"
          icon={RefreshCw}
          tone="warning"
          title={title}
          message={formatMessage('family.outdated.message')}
          action={{
            label: formatMessage('family.outdated.action'),
            isLoading: reconciliation.isPending,
            isDisabled: blockedService !== undefined,
            onPress: () => reconciliation.mutate(),
          }}
        />
        {blockedService && <WriteBlockNote service={blockedService} />}
      </>
    );
  }
  if (!pinHash) {
    const action = { label: formatMessage('pin.choose'), onPress: () => router.push('/family/pin') };
    return (
      <StateMessage
        layout="card"
        icon={Lock}
        title={title}
        message={formatMessage('family.invite.noPin')}
        action={action}
      />
    );
  }
  return <InviteCard invite={createInvite(family, member, pinHash)} />;
}

function MemberDetails({ family, member }: MemberProps): ReactNode {
  const router = useRouter();
  const { formatMessage } = useI18n();

  return (
    <ScrollScreen width="full">
      <Columns
        primary={<MemberInvite family={family} member={member} />}
        secondary={
          <>
            <ListGroup>
              <ListRow
                leading={<IconTile icon={TabletSmartphone} size={40} />}
                title={formatMessage('family.device.title', { name: member.name })}
                subtitle={formatMessage('family.device.detail')}
                isDisabled={!hasUsableAccounts(family, member)}
                onPress={() => router.push({ pathname: '/family/lock-device', params: { memberId: member.id } })}
              />
            </ListGroup>
            <AccessSection services={family.sharedServices.filter(hasManagedAccounts)} />
            <LinkedAccountsSection family={family} member={member} />
            <RemoveMemberButton family={family} member={member} />
          </>
        }
      />
    </ScrollScreen>
  );
}

export function MemberScreen(): ReactNode {
  const { formatMessage } = useI18n();

  return (
    <>
      <ScreenHeader title={formatMessage('family.invite.title')} />
      <MemberLoader Content={MemberDetails} />
    </>
  );
}
