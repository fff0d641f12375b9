import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Monitor from 'lucide-react-native/icons/monitor';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useLiveAnnouncement } from '@/ui/announcements';
import { Button, type ButtonAction } from '@/ui/components/controls/button';
import { Icon, type IconComponent } from '@/ui/components/icon';
import { Card } from '@/ui/components/layout/card';
import { IconTile } from '@/ui/components/status/icon-tile';
import { Text } from '@/ui/components/text';
import { type Tone, toneColorNames } from '@/ui/theme/themes';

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
      <View style={styles.devices}>
        <IconTile icon={Smartphone} size={44} />
        <Icon icon={Ellipsis} size={24} color={toneColorNames[tone]} />
        <IconTile icon={icon} tone={tone} size={60} />
        <Icon icon={Ellipsis} size={24} color={toneColorNames[tone]} />
        <IconTile icon={Monitor} size={44} />
      </View>
      <View accessible role="status" aria-live="polite" style={styles.text}>
        <Text variant="heading" align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      </View>
      {action && <Button {...action} variant="secondary" size="medium" style={styles.action} />}
    </Card>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: { alignItems: 'center', gap: theme.spacing.lg, paddingVertical: theme.spacing.xl },
  devices: { flexDirection: 'row', alignItems: 'center', gap: theme.spacing.sm },
  action: { minWidth: 160 },
  text: { gap: theme.spacing.xs, width: '100%', maxWidth: 420 },
}));
