import { xor } from 'es-toolkit/array/xor';
import type { ReactNode } from 'react';

import { canUsePaidFeatures } from '@/connections/entitlement';
import { useRuntimeState } from '@/connections/runtime-context';
import { useServices } from '@/connections/use-services';
import type { Service } from '@/database/schema/services';
import { WriteBlockNote } from '@/features/service-state/write-block-note';
import { ServiceLogo } from '@/features/services/service-logo';
import { useDisconnectedServices } from '@/features/services/use-blocked-services';
import { useI18n } from '@/i18n/use-i18n';
import { showToast } from '@/ui/components/feedback/show-toast';
import { useConfirm } from '@/ui/components/feedback/use-confirm';
import { Section } from '@/ui/components/layout/section';
import { Footnote } from '@/ui/components/lists/footnote';
import { ListGroup } from '@/ui/components/lists/list-group';
import { SwitchRow } from '@/ui/components/lists/switch-row';

import { planServiceRevocation } from '../setup/account-plan';
import type { Family } from '../setup/family';
import { changeFamilySetup } from '../setup/family-actions';
import { hasManagedAccounts, isShareable } from '../sharing';
import { describeRevocation } from './describe-revocation';
import { useFamilyMutation } from './use-family';

export function SharedServicesSection({ family }: { family: Family }): ReactNode {
  const confirm = useConfirm();
  const { formatMessage } = useI18n();
  const services = useServices().filter(isShareable);
  const isUnlocked = useRuntimeState(canUsePaidFeatures);
  const change = useFamilyMutation(changeFamilySetup);
  const { allowedServiceIds } = change.isPending ? { ...family.setup, ...change.variables } : family.setup;
  const hasMembers = family.members.length > 0;
  // Only these switches write to a server: they create or revoke the members' accounts.
  const blockedServices = useDisconnectedServices(
    services.filter((service) =>
      family.members.some(({ accounts }) => hasManagedAccounts(service) || service.id in accounts),
    ),
  );

  function confirmUnsharing(service: Service): Promise<boolean> {
    return confirm({
      title: formatMessage('family.unshare.title', { service: service.name }),
      message: describeRevocation(planServiceRevocation(family.members, [service]), formatMessage),
      confirmLabel: formatMessage('family.unshare.confirm'),
      isDestructive: true,
    });
  }

  function showRejoinToast({ name }: Service): void {
    showToast({
      kind: 'success',
      title: formatMessage('family.shared.title', { service: name }),
      message: formatMessage('family.shared.message'),
    });
  }

  async function setShared(service: Service, isShared: boolean): Promise<void> {
    const changes = { allowedServiceIds: xor(allowedServiceIds, [service.id]) };
    if (!hasMembers) {
      change.mutate(changes);
    } else if (isShared) {
      change.mutate(changes, { onSuccess: () => showRejoinToast(service) });
    } else if (await confirmUnsharing(service)) {
      change.mutate(changes);
    }
  }

  return (
    <Section title={formatMessage('family.services')}>
      <ListGroup>
        {services.map((service) => (
          <SwitchRow
            key={service.id}
            leading={<ServiceLogo type={service.type} />}
            title={service.name}
            subtitle={formatMessage(
              hasManagedAccounts(service) ? 'family.services.ownAccount' : 'family.services.ownSignIn',
            )}
            value={allowedServiceIds.includes(service.id)}
            isDisabled={blockedServices.includes(service) || (!isUnlocked && !allowedServiceIds.includes(service.id))}
            onValueChange={(isShared) => void setShared(service, isShared)}
          />
        ))}
      </ListGroup>
      {blockedServices.map((service) => (
        <WriteBlockNote key={service.id} service={service} />
      ))}
      <Footnote>{formatMessage('family.services.note')}</Footnote>
    </Section>
  );
}
