import { useRouter } from 'expo-router';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';

import { canUsePaidFeatures } from '@/connections/entitlement';
import { useRuntimeState } from '@/connections/runtime-context';
import { useServices } from '@/connections/use-services';
import { NoServiceMessage } from '@/features/service-state/no-service-message';
import { useI18n } from '@/i18n/use-i18n';
import { Button } from '@/ui/components/controls/button';
import { FormScreen } from '@/ui/navigation/form-screen';
import { ScrollScreen } from '@/ui/navigation/scroll-screen';
import { useIsWide } from '@/ui/theme/use-is-wide';

import { FamilyHeading } from '../family-heading';
import { isShareable } from '../sharing';
import { FamilyAvatar } from './family-avatar';
import { FamilyBenefits } from './family-benefits';
import { PAYWALL_HREF } from './family-links';

export function FamilyIntroduction(): ReactNode {
  const router = useRouter();
  const { formatMessage } = useI18n();
  const isUnlocked = useRuntimeState(canUsePaidFeatures);
  const hasShareableService = useServices().some(isShareable);
  const isWide = useIsWide();

  if (isUnlocked && !hasShareableService) {
    return (
      <ScrollScreen>
        <NoServiceMessage
          capability="mediaServer"
          icon={Users}
          title={formatMessage('family.noService.title')}
          message={formatMessage('family.noService.message')}
        />
      </ScrollScreen>
    );
  }

  const startButton = (
    <Button
      label={formatMessage(isUnlocked ? 'family.setUp' : 'routing.locked.action')}
      onPress={() => router.push(isUnlocked ? '/family/pin' : PAYWALL_HREF)}
    />
  );

  return (
    <FormScreen width="full" footer={startButton}>
      <FamilyHeading
        hasPosters
        size={isWide ? 'large' : 'regular'}
        illustration={<FamilyAvatar />}
        title={formatMessage('family.introduction.title')}
        message={formatMessage('family.introduction.message')}
      />
      <FamilyBenefits />
    </FormScreen>
  );
}
