import type { Drive } from '@media-control/services/model/storage-host';
import {
  type AttributeReading,
  isDriveOverheating,
  listAttributeReadings,
} from '@media-control/services/rules/drive-health';
import { compact } from 'es-toolkit/array/compact';
import { sortBy } from 'es-toolkit/array/sortBy';
import Clock from 'lucide-react-native/icons/clock';
import Thermometer from 'lucide-react-native/icons/thermometer';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { I18n } from '@/i18n/create-i18n';
import { useI18n } from '@/i18n/use-i18n';
import { Banner } from '@/ui/components/feedback/banner';
import { joinLabels } from '@/ui/components/join-labels';
import { Section } from '@/ui/components/layout/section';
import { type Stat, StatGroup } from '@/ui/components/layout/stat-group';
import { Footnote } from '@/ui/components/lists/footnote';
import { ListGroup } from '@/ui/components/lists/list-group';
import { ListRow } from '@/ui/components/lists/list-row';
import { Badge } from '@/ui/components/status/badge';
import { Text } from '@/ui/components/text';
import { useNowMs } from '@/ui/use-now-ms';

import { formatPowerOnTime, formatReadingValue, HEALTH_TONES } from './describe-storage';
import { HEALTH_ICONS } from './health-icons';

function listStats({ temperatureCelsius, sizeBytes, attributes: { powerOnHours } }: Drive, i18n: I18n): Stat[] {
  const { formatMessage, formatTemperature, formatBytes } = i18n;
  return compact([
    temperatureCelsius !== undefined && {
      label: formatMessage('drive.temperature'),
      value: formatTemperature(temperatureCelsius),
    },
    sizeBytes !== undefined && { label: formatMessage('drive.capacity'), value: formatBytes(sizeBytes) },
    powerOnHours !== undefined && {
      label: formatMessage('drive.powerOnTime'),
      value: formatPowerOnTime(powerOnHours, i18n),
    },
  ]);
}

export function DriveDetails({ drive }: { drive: Drive }): ReactNode {
  const i18n = useI18n();
  const nowMs = useNowMs();
  const { formatMessage, formatAge } = i18n;
  const { health, serialNumber, measuredAtMs } = drive;
  const stats = listStats(drive, i18n);
  const readings = sortBy(listAttributeReadings(drive.attributes), [({ isAbnormal }) => Number(!isAbnormal)]);

  return (
    <>
      <Banner
        icon={HEALTH_ICONS[health]}
        tone={HEALTH_TONES[health]}
        title={formatMessage(`drive.verdict.${health}.title`)}
        message={formatMessage(`drive.verdict.${health}.message`)}
      />
      {stats.length > 0 && <StatGroup stats={stats} />}
      {isDriveOverheating(drive) && (
        <Footnote icon={Thermometer} iconTone="warning">
          {formatMessage('drive.overheating')}
        </Footnote>
      )}
      {readings.length > 0 && (
        <Section title={formatMessage('drive.readings')}>
          <ListGroup>
            {readings.map((reading) => (
              <ReadingRow key={reading.attribute} reading={reading} />
            ))}
          </ListGroup>
        </Section>
      )}
      {serialNumber !== undefined && (
        <ListGroup>
          <ListRow title={formatMessage('drive.serialNumber')} value={serialNumber} />
        </ListGroup>
      )}
      {measuredAtMs !== undefined && (
        <Footnote icon={Clock}>{formatMessage('drive.measuredAt', { age: formatAge(measuredAtMs, nowMs) })}</Footnote>
      )}
    </>
  );
}

function ReadingRow({ reading }: { reading: AttributeReading }): ReactNode {
  const i18n = useI18n();
  const name = i18n.formatMessage(`drive.${reading.attribute}.name`);
  const value = formatReadingValue(reading, i18n);
  const warning = reading.isAbnormal ? i18n.formatMessage('drive.abnormal') : undefined;
  const explanation = i18n.formatMessage(`drive.${reading.attribute}.explanation`);

  return (
    <View accessible aria-label={joinLabels([name, value, warning, explanation])} style={styles.reading}>
      <View style={styles.readingHeader}>
        <Text variant="headline" style={styles.readingName}>
          {name}
        </Text>
        {reading.isAbnormal ? (
          <Badge tone="warning" icon={TriangleAlert} label={value} />
        ) : (
          <Text variant="headline" color="textSecondary">
            {value}
          </Text>
        )}
      </View>
      <Text variant="caption" color="textSecondary">
        {explanation}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  reading: { gap: theme.spacing.xxs, paddingHorizontal: theme.spacing.lg, paddingVertical: theme.spacing.md },
  readingHeader: { flexDirection: 'row', alignItems: 'center', gap: theme.spacing.md },
  readingName: { flex: 1 },
}));
