import { useRouter } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import QrCode from 'lucide-react-native/icons/qr-code';
import type { ReactNode } from 'react';

import { canUsePaidFeatures } from '@/connections/entitlement';
import { useRuntimeState } from '@/connections/runtime-context';
import { useServices } from '@/connections/use-services';
import { useI18n } from '@/i18n/use-i18n';
import { Section } from '@/ui/components/layout/section';
import { ActionRow } from '@/ui/components/lists/action-row';
import { ListGroup } from '@/ui/components/lists/list-group';
import { ListRow } from '@/ui/components/lists/list-row';
import { Avatar } from '@/ui/components/media/avatar';
import { Badge } from '@/ui/components/status/badge';

import { listOutdatedServices } from '../setup/account-plan';
import type { Family } from '../setup/family';
import { getMemberHref, PAYWALL_HREF } from './family-links';

export function MembersSection({ family }: { family: Family }): ReactNode {
  const router = useRouter();
  const { formatMessage } = useI18n();
  const services = useServices();
  const isUnlocked = useRuntimeState(canUsePaidFeatures);

  return (
    <Section title={formatMessage('family.members')}>
      <ListGroup>
        {family.members.map((member) => (
          <ListRow
            key={member.id}
            leading={<Avatar name={member.name} size={40} />}
            title={member.name}
            subtitle={formatMessage('family.invite.show')}
            subtitleIcon={QrCode}
            trailing={
              listOutdatedServices(family, member, services).length > 0 && (
                <Badge tone="warning" label={formatMessage('family.outdated')} />
              )
            }
            onPress={() => router.push(getMemberHref(member.id))}
          />
        ))}
        <ActionRow
          hasTile
          icon={Plus}
          title={formatMessage('family.addMember')}
          onPress={() => router.push(isUnlocked ? '/family/add-member' : PAYWALL_HREF)}
        />
      </ListGroup>
    </Section>
  );
}
