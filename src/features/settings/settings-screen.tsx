import type { ReactNode } from 'react';

import { useRefresh } from '@/connections/queries/use-refresh';
import { useActiveProfile } from '@/connections/use-active-profile';
import { useI18n } from '@/i18n/use-i18n';
import { Columns } from '@/ui/components/layout/columns';
import { ScreenHeader } from '@/ui/navigation/screen-header';
import { ScrollScreen } from '@/ui/navigation/scroll-screen';

import { NetworkConfirmationBanner } from './network-confirmation-banner';
import { AppSection } from './sections/app-section';
import { FeaturesSection } from './sections/features-section';
import { PlanSection } from './sections/plan-section';
import { PrivacySection } from './sections/privacy-section';
import { ProfileSection } from './sections/profile-section';
import { SampleSection } from './sections/sample-section';
import { ServicesSection } from './sections/services-section';

export function SettingsScreen(): ReactNode {
  const { formatMessage } = useI18n();
  const { refreshQueries } = useRefresh();
  const isSample = useActiveProfile()?.isSample;

  return (
    <>
      <ScreenHeader variant="topLevel" title={formatMessage('shell.settings')} />
      <ScrollScreen width="full" onRefresh={refreshQueries}>
        <NetworkConfirmationBanner />
        <Columns
          primary={
            <>
              <ProfileSection />
              {isSample && <SampleSection />}
              <ServicesSection />
            </>
          }
          secondary={
            <>
              <FeaturesSection />
              <AppSection />
              <PrivacySection />
              <PlanSection />
              {!isSample && <SampleSection />}
            </>
          }
        />
      </ScrollScreen>
    </>
  );
}
