import type { Drive } from '@media-control/services/model/storage-host';
import { useRouter } from 'expo-router';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { ServiceResult } from '@/connections/queries/use-service-query';
import { QueryView } from '@/features/service-state/query-view';
import { useI18n } from '@/i18n/use-i18n';
import { StateMessage } from '@/ui/components/feedback/state-message';
import { Section } from '@/ui/components/layout/section';
import { ListGroup } from '@/ui/components/lists/list-group';
import { ListSkeleton } from '@/ui/components/lists/list-skeleton';

import { countDrives } from './describe-storage';
import { DriveRow } from './drive-row';
import { SleepingDrivesNotice } from './sleeping-drives-notice';

interface DriveSectionProps {
  result: ServiceResult<Drive[]>;
  /** The drive in the pane beside the list. Without a pane, a drive opens in a sheet. */
  paneDriveId?: string;
}

export function DriveSection({ result, paneDriveId }: DriveSectionProps): ReactNode {
  const router = useRouter();
  const { formatMessage } = useI18n();
  const { service } = result;
  const counts = countDrives(result.data ?? []);

  function openDrive({ id }: Drive): void {
    if (paneDriveId === undefined) {
      router.push({ pathname: '/storage/drive', params: { serviceId: service.id, driveId: id } });
    } else {
      router.setParams({ driveId: id });
    }
  }

  return (
    <Section
      title={formatMessage('storage.drives')}
      detail={counts.healthyCount > 0 ? formatMessage('storage.healthyCount', counts) : undefined}
    >
      <QueryView
        result={result}
        errorLayout="notice"
        skeleton={<ListSkeleton leading="tile" rowCount={4} />}
        empty={
          <StateMessage
            layout="card"
            icon={HardDrive}
            title={formatMessage('storage.noDrives.title')}
            message={formatMessage('storage.empty.message', { service: service.name })}
          />
        }
      >
        {(drives) => (
          <View style={styles.cards}>
            <ListGroup>
              {drives.map((drive) => (
                <DriveRow
                  key={drive.id}
                  drive={drive}
                  isSelected={drive.id === paneDriveId}
                  onPress={() => openDrive(drive)}
                />
              ))}
            </ListGroup>
            {drives.some(({ isMeasuredOnDemand }) => isMeasuredOnDemand) && <SleepingDrivesNotice service={service} />}
          </View>
        )}
      </QueryView>
    </Section>
  );
}

const styles = StyleSheet.create((theme) => ({
  cards: { gap: theme.spacing.md },
}));
