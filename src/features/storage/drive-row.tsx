import type { Drive } from '@media-control/services/model/storage-host';
import { isDriveOverheating } from '@media-control/services/rules/drive-health';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import MemoryStick from 'lucide-react-native/icons/memory-stick';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { joinDetails } from '@/i18n/join-details';
import { useI18n } from '@/i18n/use-i18n';
import { ListRow } from '@/ui/components/lists/list-row';
import { IconTile } from '@/ui/components/status/icon-tile';
import { Text } from '@/ui/components/text';
import { useScreenWidth } from '@/ui/navigation/navigation-metrics';
import { toneColorNames } from '@/ui/theme/themes';

import { describeAbnormalReading, hasHealthProblem, HEALTH_TONES } from './describe-storage';
import { HEALTH_ICONS } from './health-icons';

/** On a narrower screen, the chevron would push the status below the name. */
const MIN_CHEVRON_SCREEN_WIDTH = 360;

interface DriveRowProps {
  drive: Drive;
  /** Whether the pane beside the list shows this drive. */
  isSelected: boolean;
  onPress: () => void;
}

export function DriveRow({ drive, isSelected, onPress }: DriveRowProps): ReactNode {
  const i18n = useI18n();
  const hasChevron = useScreenWidth() >= MIN_CHEVRON_SCREEN_WIDTH;
  const { name, health, sizeBytes, temperatureCelsius } = drive;
  const tone = HEALTH_TONES[health];
  const details = joinDetails([
    sizeBytes && i18n.formatBytes(sizeBytes),
    drive.poolName ?? drive.hostName ?? drive.model,
  ]);
  const temperature = temperatureCelsius === undefined ? undefined : i18n.formatTemperature(temperatureCelsius);
  const activity = drive.isAsleep ? i18n.formatMessage('storage.asleep') : temperature;

  return (
    <View style={isSelected && styles.selected}>
      <ListRow
        aria-selected={isSelected}
        title={name}
        subtitle={describeAbnormalReading(drive, i18n) ?? details}
        leading={
          hasHealthProblem(drive) ? (
            <IconTile icon={HEALTH_ICONS[health]} tone={tone} />
          ) : (
            <IconTile icon={drive.isSolidState ? MemoryStick : HardDrive} />
          )
        }
        trailing={
          <View>
            <Text variant="captionStrong" color={toneColorNames[tone]} align="right">
              {i18n.formatMessage(`storage.health.${health}`)}
            </Text>
            {activity !== undefined && (
              <Text
                variant="caption"
                color={isDriveOverheating(drive) ? 'warning' : 'textSecondary'}
                align="right"
                isTabular
              >
                {activity}
              </Text>
            )}
          </View>
        }
        hasChevron={hasChevron}
        onPress={onPress}
      />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  selected: { backgroundColor: theme.tints.accent },
}));
