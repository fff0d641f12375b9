import { useRouter } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';

import { canUsePaidFeatures } from '@/connections/entitlement';
import { useRuntimeState } from '@/connections/runtime-context';
import { useServices } from '@/connections/use-services';
import { useI18n } from '@/i18n/use-i18n';
import { Banner } from '@/ui/components/feedback/banner';
import { Columns } from '@/ui/components/layout/columns';
import { ScreenHeader } from '@/ui/navigation/screen-header';
import { ScrollScreen } from '@/ui/navigation/scroll-screen';
import { useIsWide } from '@/ui/theme/use-is-wide';

import { FamilyHeading } from '../family-heading';
import { listOutdatedServices } from '../setup/account-plan';
import type { Family } from '../setup/family';
import { reconcileAccounts } from '../setup/family-actions';
import { ControlsSection } from './controls-section';
import { FamilyAvatar } from './family-avatar';
import { PAYWALL_HREF } from './family-links';
import { FamilyLoader } from './family-loader';
import { MembersSection } from './members-section';
import { SharedServicesSection } from './shared-services-section';
import { useAccountChangeBlocker, useFamilyMutation } from './use-family';

function FamilyBanner({ family }: { family: Family }): ReactNode {
  const router = useRouter();
  const { formatMessage } = useI18n();
  const services = useServices();
  const isUnlocked = useRuntimeState(canUsePaidFeatures);
  const reconciliation = useFamilyMutation(reconcileAccounts);
  const outdatedServices = family.members.flatMap((member) => listOutdatedServices(family, member, services));
  const blockedService = useAccountChangeBlocker(outdatedServices);

  if (!isUnlocked) {
    return (
      <Banner
        icon={Lock}
        tone="warning"
        title={formatMessage('family.lapsed.title')}
        message={formatMessage('family.lapsed.message')}
        onPress={() => router.push(PAYWALL_HREF)}
      />
    );
  }
  return (
    outdatedServices.length > 0 && (
      <Banner
        icon={RefreshCw}
        tone="warning"
        title={formatMessage('family.outdated.title')}
        message={formatMessage('family.outdated.message')}
        action={{
          label: formatMessage('family.outdated.action'),
          isLoading: reconciliation.isPending,
          isDisabled: blockedService !== undefined,
          onPress: () => reconciliation.mutate(),
        }}
      />
    )
  );
}

export function FamilyScreen(): ReactNode {
  const { formatMessage } = useI18n();
  const isWide = useIsWide();

  return (
    <>
      <ScreenHeader title={formatMessage('family.title')} />
      <FamilyLoader>
        {(family) => (
          <ScrollScreen width="full">
            {isWide && (
              <FamilyHeading
                hasPosters
                illustration={<FamilyAvatar />}
                title={formatMessage('family.overview.title')}
                message={formatMessage('family.overview.memberCount', { count: family.members.length })}
              />
            )}
            <FamilyBanner family={family} />
            <Columns
              primary={<MembersSection family={family} />}
              secondary={
                <>
                  <SharedServicesSection family={family} />
                  <ControlsSection family={family} />
                </>
              }
            />
          </ScrollScreen>
        )}
      </FamilyLoader>
    </>
  );
}
