import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { StoredAlert } from '@/database/schema/alerts';
import { useI18n } from '@/i18n/use-i18n';
import { joinLabels } from '@/ui/components/join-labels';
import { ListRow } from '@/ui/components/lists/list-row';
import { StatusDot } from '@/ui/components/status/status-dot';
import { Text } from '@/ui/components/text';

import { describeAlert } from '../describe-alert';
import { getSubjectLink } from '../subject-link';
import { AlertArtwork } from './alert-artwork';

interface AlertRowProps extends Pick<StoredAlert, 'alert' | 'status'> {
  /** Whether the pane beside the list shows this alert. */
  isSelected: boolean;
  /** Shows the alert in the pane. Without it, a press opens the alert's subject. */
  onSelect?: () => void;
}

export function AlertRow({ alert, status, isSelected, onSelect }: AlertRowProps): ReactNode {
  const router = useRouter();
  const i18n = useI18n();
  const { title, body } = describeAlert(alert, i18n);
  const time = i18n.formatTime(alert.occurredAtMs);
  const link = getSubjectLink(alert);
  const openSubject = link && (() => router.navigate(link.href));
  const isUnread = status === 'unread';

  return (
    <View style={isSelected && styles.selected}>
      <ListRow
        aria-selected={onSelect && isSelected}
        aria-label={joinLabels([title, body, time, isUnread ? i18n.formatMessage('alerts.unread') : undefined])}
        leading={<AlertArtwork alert={alert} />}
        title={title}
        subtitle={body}
        trailing={
          <View style={styles.time}>
            <Text variant="caption" color={isUnread ? 'accent' : 'textSecondary'} isTabular>
              {time}
            </Text>
            {isUnread && <StatusDot tone="accent" />}
          </View>
        }
        hasChevron={false}
        onPress={onSelect ?? openSubject}
      />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  selected: { backgroundColor: theme.tints.accent },
  time: { alignItems: 'flex-end', gap: theme.spacing.sm },
}));
