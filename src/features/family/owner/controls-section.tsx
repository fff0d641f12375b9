import { useRouter } from 'expo-router';
import Inbox from 'lucide-react-native/icons/inbox';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';

import { canUsePaidFeatures } from '@/connections/entitlement';
import { useRuntimeState } from '@/connections/runtime-context';
import { hasCapability } from '@/connections/use-services';
import { WriteBlockNote } from '@/features/service-state/write-block-note';
import { useBlockedService } from '@/features/services/use-blocked-services';
import { useI18n } from '@/i18n/use-i18n';
import { Section } from '@/ui/components/layout/section';
import { ListGroup } from '@/ui/components/lists/list-group';
import { ListRow } from '@/ui/components/lists/list-row';
import { SwitchRow } from '@/ui/components/lists/switch-row';
import { IconTile } from '@/ui/components/status/icon-tile';

import type { Family } from '../setup/family';
import { changeFamilySetup } from '../setup/family-actions';
import { PAYWALL_HREF } from './family-links';
import { useFamilyMutation } from './use-family';

export function ControlsSection({ family }: { family: Family }): ReactNode {
  const router = useRouter();
  const { formatMessage } = useI18n();
  const isUnlocked = useRuntimeState(canUsePaidFeatures);
  const change = useFamilyMutation(changeFamilySetup);
  const setup = change.isPending ? { ...family.setup, ...change.variables } : family.setup;
  const requestManagers = family.sharedServices.filter((service) => hasCapability(service, 'requestManager'));
  const blockedService = useBlockedService(requestManagers);

  return (
    <Section title={formatMessage('family.controls')}>
      <ListGroup>
        {requestManagers.length > 0 && (
          <SwitchRow
            leading={<IconTile icon={Inbox} size={40} />}
            title={formatMessage('family.approval')}
            subtitle={formatMessage(setup.requiresApproval ? 'family.approval.on' : 'family.approval.off')}
            value={setup.requiresApproval}
            isDisabled={!isUnlocked || blockedService !== undefined}
            onValueChange={(requiresApproval) => change.mutate({ requiresApproval })}
          />
        )}
        <ListRow
          leading={<IconTile icon={Lock} size={40} />}
          title={formatMessage('family.pin')}
          value={formatMessage(family.secrets.pinHash ? 'family.pin.change' : 'common.notSet')}
          onPress={() => router.push(isUnlocked ? '/family/pin' : PAYWALL_HREF)}
        />
      </ListGroup>
      {isUnlocked && blockedService && <WriteBlockNote service={blockedService} />}
    </Section>
  );
}
