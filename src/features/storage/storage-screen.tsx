import type { Drive, Pool } from '@media-control/services/model/storage-host';
import { useLocalSearchParams } from 'expo-router';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import type { ReactNode } from 'react';

import { useRefresh } from '@/connections/queries/use-refresh';
import { type ServiceResult, useServiceQuery } from '@/connections/queries/use-service-query';
import { type CapabilityContentProps, CapabilityScreen } from '@/features/command-centre/capability-screen';
import { ServiceBanner } from '@/features/service-state/service-banner';
import { ServiceErrorMessage } from '@/features/service-state/service-error-message';
import { joinDetails } from '@/i18n/join-details';
import { useI18n } from '@/i18n/use-i18n';
import { StateMessage } from '@/ui/components/feedback/state-message';
import { DetailPaneSkeleton } from '@/ui/navigation/detail-pane-skeleton';
import { useHasDetailPane } from '@/ui/navigation/navigation-metrics';
import { ScreenHeader } from '@/ui/navigation/screen-header';
import { ScrollScreen } from '@/ui/navigation/scroll-screen';
import { SplitView } from '@/ui/navigation/split-view';

import { hasHealthProblem } from './describe-storage';
import { DrivePane } from './drive-pane';
import { DriveSection } from './drive-section';
import { PoolSection } from './pool-section';
import { DRIVE_POLL_INTERVAL_MS, drivesQuery, POOL_POLL_INTERVAL_MS, poolsQuery } from './queries';

export function StorageScreen(): ReactNode {
  return <CapabilityScreen capability="storageHost" Content={StorageContent} />;
}

/** The drive that the route names, or else the first that has a problem, or else the first. */
function usePaneDrive(drives: Drive[] = []): Drive | undefined {
  const { driveId } = useLocalSearchParams<{ driveId?: string }>();
  const drive = drives.find(({ id }) => id === driveId) ?? drives.find(hasHealthProblem) ?? drives[0];
  return useHasDetailPane() ? drive : undefined;
}

function StorageContent({ service, title, switcher }: CapabilityContentProps): ReactNode {
  const { formatMessage } = useI18n();
  const { refreshQueries } = useRefresh();
  const target = { service, parameters: {} };
  const pools = useServiceQuery(poolsQuery, target, { pollIntervalMs: POOL_POLL_INTERVAL_MS });
  const drives = useServiceQuery(drivesQuery, target, { pollIntervalMs: DRIVE_POLL_INTERVAL_MS });
  const paneDrive = usePaneDrive(drives.data);
  const driveCount = drives.data?.length ?? 0;
  const summary = driveCount > 0 ? formatMessage('storage.driveCount', { count: driveCount }) : undefined;

  return (
    <>
      <ScreenHeader variant="topLevel" title={title} subtitle={joinDetails([service.name, summary])} />
      <SplitView
        pane={
          paneDrive ? <DrivePane key={paneDrive.id} drive={paneDrive} /> : drives.isLoading && <DetailPaneSkeleton />
        }
      >
        <ScrollScreen width="full" onRefresh={refreshQueries}>
          {switcher}
          <StorageSections pools={pools} drives={drives} paneDriveId={paneDrive?.id} />
        </ScrollScreen>
      </SplitView>
    </>
  );
}

interface StorageSectionsProps {
  pools: ServiceResult<Pool[]>;
  drives: ServiceResult<Drive[]>;
  paneDriveId?: string;
}

/** Pools and drives need different permissions, so each section loads and fails by itself. */
function StorageSections({ pools, drives, paneDriveId }: StorageSectionsProps): ReactNode {
  const { formatMessage } = useI18n();
  const { service } = pools;
  const loadedResults = [pools, drives].filter(({ data }) => data !== undefined);
  const hasNoPools = pools.data?.length === 0;

  if (loadedResults.length === 0 && pools.error && drives.error) {
    return <ServiceErrorMessage service={service} error={pools.error} />;
  }
  if (hasNoPools && drives.data?.length === 0) {
    return (
      <StateMessage
        icon={HardDrive}
        title={formatMessage('storage.empty.title')}
        message={formatMessage('storage.empty.message', { service: service.name })}
      />
    );
  }

  return (
    <>
      <ServiceBanner results={loadedResults} />
      {!hasNoPools && <PoolSection result={pools} />}
      <DriveSection result={drives} paneDriveId={paneDriveId} />
    </>
  );
}
