import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useLiveAnnouncement } from '@/ui/announcements';
import { Button, type ButtonAction } from '@/ui/components/controls/button';
import type { IconComponent } from '@/ui/components/icon';
import { Card } from '@/ui/components/layout/card';
import { IconTile } from '@/ui/components/status/icon-tile';
import { Text } from '@/ui/components/text';
import type { Tone } from '@/ui/theme/themes';

interface StatusCardProps {
  icon: IconComponent;
  tone: Tone;
  title: string;
  message: string;
  action?: ButtonAction;
}

export function StatusCard({ icon, tone, title, message, action }: StatusCardProps): ReactNode {
  useLiveAnnouncement(title);

  return (
    <Card style={styles.card}>
      <IconTile icon={icon} tone={tone} size={60} />
      <View accessible role="status" aria-live="polite" style={styles.text}>
        <Text variant="heading" align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      </View>
      {action && <Button {...action} variant="secondary" size="medium" />}
    </Card>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: { alignItems: 'center', gap: theme.spacing.lg, paddingVertical: theme.spacing.xl },
  text: { gap: theme.spacing.xs, width: '100%', maxWidth: 420 },
}));
