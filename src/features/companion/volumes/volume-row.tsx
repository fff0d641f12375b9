import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { joinDetails } from '@/i18n/join-details';
import { useI18n } from '@/i18n/use-i18n';
import { ProgressBar } from '@/ui/components/status/progress-bar';
import { Text } from '@/ui/components/text';

import { isVolumeUnused, type VolumeEntry } from './volume-entry';

/** The length to which the Docker CLI shortens a generated id. */
const SHORT_ID_LENGTH = 12;

export function VolumeRow({ entry, largestSizeBytes }: { entry: VolumeEntry; largestSizeBytes: number }): ReactNode {
  const { name, isAnonymous, containerNames, sizeBytes } = entry;
  const { formatMessage, formatBytes } = useI18n();
  const isUnused = isVolumeUnused(entry);

  return (
    <View accessible style={styles.row}>
      <View style={styles.texts}>
        <Text variant="headline" numberOfLines={2}>
          {isAnonymous ? name.slice(0, SHORT_ID_LENGTH) : name}
        </Text>
        <Text variant="caption" color={isUnused ? 'warning' : 'textSecondary'} numberOfLines={2}>
          {joinDetails([
            isUnused ? formatMessage('companion.volumes.notInUse') : containerNames.join(', '),
            isAnonymous ? formatMessage('companion.volumes.anonymous') : undefined,
          ])}
        </Text>
      </View>
      {sizeBytes !== undefined && (
        <View style={styles.size}>
          <Text variant="bodyMedium" align="right" isTabular>
            {formatBytes(sizeBytes)}
          </Text>
          <View aria-hidden>
            <ProgressBar label={name} progress={sizeBytes / largestSizeBytes} tone={isUnused ? 'warning' : 'accent'} />
          </View>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.md,
    paddingHorizontal: theme.spacing.lg,
    paddingVertical: theme.spacing.md,
  },
  texts: { flex: 1 },
  size: { minWidth: { compact: 72, wide: 160 }, gap: 6 },
}));
