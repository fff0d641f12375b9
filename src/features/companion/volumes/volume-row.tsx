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

interface VolumeRowProps {
  entry: VolumeEntry;
  largestSizeBytes: number;
  /** Puts the name, the containers and the size on one line. */
  isTableRow: boolean;
}

export function VolumeRow({ entry, largestSizeBytes, isTableRow }: VolumeRowProps): ReactNode {
  const { name, isAnonymous, containerNames, sizeBytes } = entry;
  const { formatMessage, formatBytes } = useI18n();
  const isUnused = isVolumeUnused(entry);

  return (
    <View accessible style={styles.row}>
      <View style={[styles.texts, isTableRow && styles.textCells]}>
        <Text variant="headline" numberOfLines={2} style={isTableRow && styles.cell}>
          {isAnonymous ? name.slice(0, SHORT_ID_LENGTH) : name}
        </Text>
        <Text
          variant="caption"
          color={isUnused ? 'warning' : 'textSecondary'}
          numberOfLines={2}
          style={isTableRow && styles.cell}
        >
          {joinDetails([
            isUnused ? formatMessage('companion.volumes.notInUse') : containerNames.join(', '),
            isAnonymous ? formatMessage('companion.volumes.anonymous') : undefined,
          ])}
        </Text>
      </View>
      <View style={isTableRow && styles.sizeCell}>
        {sizeBytes !== undefined && (
          <View style={isTableRow ? styles.inlineSize : styles.size}>
            <Text variant="bodyMedium" align="right" isTabular style={styles.figure}>
              {formatBytes(sizeBytes)}
            </Text>
            <View aria-hidden style={isTableRow && styles.cell}>
              <ProgressBar
                label={name}
                progress={sizeBytes / largestSizeBytes}
                tone={isUnused ? 'warning' : 'accent'}
              />
            </View>
          </View>
        )}
      </View>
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
  size: { gap: 6 },
  figure: { minWidth: 72 },
  textCells: { flexDirection: 'row', alignItems: 'center', gap: theme.spacing.md },
  cell: { flex: 1 },
  sizeCell: { width: '42%' },
  inlineSize: { flexDirection: 'row-reverse', alignItems: 'center', gap: theme.spacing.md },
}));
