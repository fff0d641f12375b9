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
import { getSubjectHref } from '../subject-link';
import { AlertArtwork } from './alert-artwork';

export function AlertRow({ alert, status }: Pick<StoredAlert, 'alert' | 'status'>): ReactNode {
  const router = useRouter();
  const i18n = useI18n();
  const { title, body } = describeAlert(alert, i18n);
  const time = i18n.formatTime(alert.occurredAtMs);
  const href = getSubjectHref(alert);
  const isUnread = status === 'unread';

  return (
    <ListRow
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
      onPress={href === undefined ? undefined : () => router.navigate(href)}
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  time: { flexDirection: 'row', alignItems: 'center', gap: theme.spacing.sm },
}));
