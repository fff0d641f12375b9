import type { Drive } from '@media-control/services/model/storage-host';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { joinDetails } from '@/i18n/join-details';
import { Text } from '@/ui/components/text';
import { DetailPane } from '@/ui/navigation/detail-pane';

import { DriveDetails } from './drive-details';

export function DrivePane({ drive }: { drive: Drive }): ReactNode {
  return (
    <DetailPane>
      <View>
        <Text role="heading" variant="title">
          {drive.name}
        </Text>
        <Text variant="caption" color="textSecondary">
          {joinDetails([drive.model, drive.poolName, drive.hostName])}
        </Text>
      </View>
      <DriveDetails drive={drive} />
    </DetailPane>
  );
}
