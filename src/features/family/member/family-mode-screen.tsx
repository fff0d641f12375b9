import { useRouter } from 'expo-router';
import LockOpen from 'lucide-react-native/icons/lock-open';
import type { ReactNode } from 'react';

import { useMemberName } from '@/connections/use-role';
import { useServices } from '@/connections/use-services';
import { NetworkConfirmationBanner } from '@/features/settings/network-confirmation-banner';
import { useI18n } from '@/i18n/use-i18n';
import { Button } from '@/ui/components/controls/button';
import { Section } from '@/ui/components/layout/section';
import { ListGroup } from '@/ui/components/lists/list-group';
import { Avatar } from '@/ui/components/media/avatar';
import { FormScreen } from '@/ui/navigation/form-screen';
import { ScreenHeader } from '@/ui/navigation/screen-header';

import { FamilyHeading } from '../family-heading';
import { SharedServiceRow } from './shared-service-row';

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
              <SharedServiceRow key={service.id} service={service} />
            ))}
          </ListGroup>
        </Section>
      </FormScreen>
    </>
  );
}
