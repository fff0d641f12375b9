import type { ReactNode } from 'react';

import type { Profile } from '@/database/schema/profiles';
import { FeaturesSection } from '@/features/settings/sections/features-section';
import { ServicesSection } from '@/features/settings/sections/services-section';
import { useI18n } from '@/i18n/use-i18n';
import { Text } from '@/ui/components/text';
import { DetailPane } from '@/ui/navigation/detail-pane';

import { getProfileName } from './profile-name';

/** What the active profile holds, beside the list on a wide screen. */
export function ProfilePane({ activeProfile }: { activeProfile: Profile }): ReactNode {
  const { formatMessage } = useI18n();

  return (
    <DetailPane>
      <Text role="heading" variant="title">
        {getProfileName(activeProfile, formatMessage)}
      </Text>
      <FeaturesSection />
      <ServicesSection />
    </DetailPane>
  );
}
