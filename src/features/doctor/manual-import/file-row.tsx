import type { ImportCandidate } from '@media-control/services/model/manager-maintenance';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { joinDetails } from '@/i18n/join-details';
import { useI18n } from '@/i18n/use-i18n';
import { Text } from '@/ui/components/text';

/** A file name is too long to share a line with a control, so it is above the row that has the control. */
export function FileRow({ candidate, children }: { candidate: ImportCandidate; children: ReactNode }): ReactNode {
  const { formatBytes, formatMessage } = useI18n();
  const { fileName, sizeBytes, isSample } = candidate;

  return (
    <View>
      <Text variant="caption" color="textSecondary" style={styles.name}>
        {joinDetails([fileName, formatBytes(sizeBytes), isSample ? formatMessage('doctor.import.sample') : undefined])}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  name: { marginBottom: -theme.spacing.sm, paddingTop: theme.spacing.md, paddingHorizontal: theme.spacing.lg },
}));
