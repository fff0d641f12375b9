import { useRouter } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useI18n } from '@/i18n/use-i18n';
import { IconButton, type IconButtonProps } from '@/ui/components/controls/icon-button';
import { CountBadge } from '@/ui/components/status/count-badge';

import { useInboxAlerts } from '../queries';

export function AlertBell({ variant }: Pick<IconButtonProps, 'variant'>): ReactNode {
  const router = useRouter();
  const { formatMessage } = useI18n();
  const count = useInboxAlerts()?.filter(({ status }) => status === 'unread').length ?? 0;

  return (
    <View>
      <IconButton
        icon={Bell}
        label={formatMessage('alerts.bell', { count })}
        variant={variant}
        onPress={() => router.push('/alerts')}
      />
      <View style={styles.badge}>
        <CountBadge count={count} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { position: 'absolute', top: 0, right: 0, pointerEvents: 'none' },
});
