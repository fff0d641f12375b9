import type { ReactNode } from 'react';

import { useRefresh } from '@/connections/queries/use-refresh';
import { useActiveProfile } from '@/connections/use-active-profile';
import { useI18n } from '@/i18n/use-i18n';
import { Columns } from '@/ui/components/layout/columns';
import { ScreenHeader } from '@/ui/navigation/screen-header';
import { ScrollScreen } from '@/ui/navigation/scroll-screen';

import { NetworkConfirmationBanner } from './network-confirmation-banner';
import { AlertsSection } from './sections/alerts-section';
import { AppearanceSection } from './sections/appearance-section';
import { DataSection } from './sections/data-section';
import { FamilySection } from './sections/family-section';
import { PlanSection } from './sections/plan-section';
import { PrivacySection } from './sections/privacy-section';
import { ProfileSection } from './sections/profile-section';
import { RequestsSection } from './sections/requests-section';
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
              <RequestsSection />
              <FamilySection />
              <AlertsSection />
            </>
          }
          secondary={
            <>
              <AppearanceSection />
              <DataSection />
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
