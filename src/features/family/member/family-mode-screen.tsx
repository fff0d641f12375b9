import { useRouter } from 'expo-router';
import LockOpen from 'lucide-react-native/icons/lock-open';
import type { ReactNode } from 'react';

import { useMemberName } from '@/connections/use-role';
import { useServices } from '@/connections/use-services';
import { getRemedyHref } from '@/features/service-state/remedies';
import { ServiceRow } from '@/features/services/service-row';
import { NetworkConfirmationBanner } from '@/features/settings/network-confirmation-banner';
import { useI18n } from '@/i18n/use-i18n';
import { Button } from '@/ui/components/controls/button';
import { Section } from '@/ui/components/layout/section';
import { ListGroup } from '@/ui/components/lists/list-group';
import { Avatar } from '@/ui/components/media/avatar';
import { FormScreen } from '@/ui/navigation/form-screen';
import { ScreenHeader } from '@/ui/navigation/screen-header';

import { FamilyHeading } from '../family-heading';
import { canMemberSignIn } from '../sharing';

export function FamilyModeScreen(): ReactNode {
  const router = useRouter();
  const { formatMessage } = useI18n();
  const memberName = useMemberName() ?? '';
  const services = useServices();

  const leaveButton = (
    <Button
      variant="secondary"
      icon={LockOpen}
      label={formatMessage('familyMode.leave')}
      onPress={() => router.push('/family-mode/leave')}
    />
  );

  return (
    <>
      <ScreenHeader title={formatMessage('familyMode.title')} />
      <FormScreen footer={leaveButton}>
        <FamilyHeading
          hasPosters
          illustration={<Avatar name={memberName} size={88} />}
          title={memberName}
          message={formatMessage('familyMode.summary')}
        />
        <NetworkConfirmationBanner />
        <Section title={formatMessage('familyMode.services')}>
          <ListGroup>
            {services.map((service) => (
              <ServiceRow
                key={service.id}
                service={service}
                onPress={
                  canMemberSignIn(service) ? () => router.push(getRemedyHref('memberSignIn', service)) : undefined
                }
              />
            ))}
          </ListGroup>
        </Section>
      </FormScreen>
    </>
  );
}
