import { useMutation } from '@tanstack/react-query';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';

import { type MemberService, requiresSignIn } from '@/connections/family-mode-actions';
import { useRuntime, useRuntimeState } from '@/connections/runtime-context';
import { useInsecureOriginPrompt } from '@/features/services/connection-test/use-insecure-origin-prompt';
import { ServiceLogo } from '@/features/services/service-logo';
import { useShowStorageError } from '@/features/settings/use-show-storage-error';
import { useI18n } from '@/i18n/use-i18n';
import { Button } from '@/ui/components/controls/button';
import { useConfirm } from '@/ui/components/feedback/use-confirm';
import { Section } from '@/ui/components/layout/section';
import { Footnote } from '@/ui/components/lists/footnote';
import { ListGroup } from '@/ui/components/lists/list-group';
import { ListRow } from '@/ui/components/lists/list-row';
import { Avatar } from '@/ui/components/media/avatar';
import { Badge } from '@/ui/components/status/badge';
import { FormScreen } from '@/ui/navigation/form-screen';
import { ScreenHeader } from '@/ui/navigation/screen-header';

import { FamilyHeading } from '../family-heading';
import type { Invite } from '../invite/invite-schema';
import { joinFamily } from './membership';

function InvitedServiceRow({ service }: { service: MemberService }): ReactNode {
  const { formatMessage } = useI18n();
  const hosts = Object.values(service.addresses).map(({ url }) => new URL(url).host);

  return (
    <ListRow
      leading={<ServiceLogo type={service.type} />}
      title={service.name}
      subtitle={hosts.length > 0 ? hosts.join('\n') : formatMessage('shell.sampleProfile')}
      trailing={requiresSignIn(service) && <Badge label={formatMessage('familyMode.join.signInLater')} />}
    />
  );
}

/** Shows what `invite` offers, and contacts no server before the user joins. The route guard then leads to Home. */
export function JoinFlow({ invite }: { invite: Invite }): ReactNode {
  const runtime = useRuntime();
  const confirm = useConfirm();
  const { formatMessage } = useI18n();
  const showStorageError = useShowStorageError();
  const confirmInsecureOrigins = useInsecureOriginPrompt({ addresses: {} });
  const hasOwnServices = useRuntimeState(({ ownServiceIds }) => ownServiceIds.length > 0);
  const joining = useMutation({ mutationFn: () => joinFamily(runtime, invite), onError: showStorageError });

  function confirmLockingOwnServices(): Promise<boolean> {
    return confirm({
      title: formatMessage('familyMode.join.ownServices.title'),
      message: formatMessage('familyMode.join.ownServices.message'),
      confirmLabel: formatMessage('familyMode.join.ownServices.confirm'),
      isDestructive: true,
    });
  }

  async function confirmAndJoin(): Promise<void> {
    for (const service of invite.services) {
      if (!(await confirmInsecureOrigins(service))) {
        return;
      }
    }
    if (!hasOwnServices || (await confirmLockingOwnServices())) {
      joining.mutate();
    }
  }

  const joinButton = (
    <Button
      label={formatMessage('familyMode.join.action')}
      isLoading={joining.isPending}
      onPress={() => void confirmAndJoin()}
    />
  );

  return (
    <>
      <ScreenHeader title={formatMessage('familyMode.join.title')} />
      <FormScreen footer={joinButton}>
        <FamilyHeading
          hasPosters
          illustration={<Avatar name={invite.memberName} size={88} />}
          title={formatMessage('familyMode.join.greeting', { name: invite.memberName })}
          message={formatMessage('familyMode.join.message')}
        />
        <Section title={formatMessage('familyMode.services')}>
          <ListGroup>
            {invite.services.map((service, index) => (
              <InvitedServiceRow key={index} service={service} />
            ))}
          </ListGroup>
          <Footnote icon={Lock}>{formatMessage('familyMode.join.note')}</Footnote>
        </Section>
      </FormScreen>
    </>
  );
}
