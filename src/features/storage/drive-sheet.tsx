import { useLocalSearchParams } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';

import { useTargetQueries } from '@/connections/queries/use-service-query';
import { useService } from '@/connections/use-services';
import { QueryView } from '@/features/service-state/query-view';
import { ServiceBanner } from '@/features/service-state/service-banner';
import { joinDetails } from '@/i18n/join-details';
import { useI18n } from '@/i18n/use-i18n';
import { StateMessage } from '@/ui/components/feedback/state-message';
import { ListSkeleton } from '@/ui/components/lists/list-skeleton';
import { Sheet } from '@/ui/navigation/sheet';

import { DriveDetails } from './drive-details';
import { DRIVE_POLL_INTERVAL_MS, drivesQuery } from './queries';
import { SleepingDrivesNotice } from './sleeping-drives-notice';

export function DriveSheet(): ReactNode {
  const { serviceId, driveId } = useLocalSearchParams<{ serviceId?: string; driveId?: string }>();
  const { formatMessage } = useI18n();
  const service = useService(serviceId);
  const [result] = useTargetQueries(drivesQuery, service ? [{ service, parameters: {} }] : [], {
    pollIntervalMs: DRIVE_POLL_INTERVAL_MS,
  });
  const drive = result?.data?.find(({ id }) => id === driveId);

  if (!result || !drive) {
    const missingMessage = (
      <StateMessage
        layout="card"
        icon={SearchX}
        title={formatMessage('drive.missing.title')}
        message={formatMessage('drive.missing.message')}
      />
    );
    return (
      <Sheet title={formatMessage('drive.title')}>
        {result ? (
          <QueryView result={result} errorLayout="notice" skeleton={<ListSkeleton leading="none" />}>
            {() => missingMessage}
          </QueryView>
        ) : (
          missingMessage
        )}
      </Sheet>
    );
  }

  return (
    <Sheet
      title={drive.name}
      subtitle={joinDetails([drive.model, drive.poolName, drive.hostName ?? result.service.name])}
    >
      <ServiceBanner results={[result]} />
      <DriveDetails drive={drive} />
      {drive.isMeasuredOnDemand && <SleepingDrivesNotice service={result.service} />}
    </Sheet>
  );
}
