import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useLiveAnnouncement } from '../../announcements';
import { Icon } from '../icon';
import { joinLabels } from '../join-labels';
import { Text } from '../text';

interface FieldErrorProps {
  /** Shown in bold before `message`, so it needs its own punctuation. */
  title?: string;
  message: string;
}

export function FieldError({ title, message }: FieldErrorProps): ReactNode {
  useLiveAnnouncement(joinLabels([title, message]));

  return (
    <View accessible role="alert" aria-live="polite" style={styles.error}>
      <Icon icon={CircleAlert} size={18} color="danger" />
      <Text variant="caption" color="danger" style={styles.message}>
        {title !== undefined && (
          <Text variant="captionStrong" color="danger">
            {title}{' '}
          </Text>
        )}
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  error: {
    flexDirection: 'row',
    gap: theme.spacing.sm,
    paddingHorizontal: theme.spacing.md,
    paddingVertical: theme.spacing.sm,
  },
  message: { flex: 1 },
}));
