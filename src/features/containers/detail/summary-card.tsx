import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { IconComponent } from '@/ui/components/icon';
import { Card } from '@/ui/components/layout/card';
import { IconTile } from '@/ui/components/status/icon-tile';
import { Text } from '@/ui/components/text';
import type { Tone } from '@/ui/theme/themes';

interface SummaryCardProps {
  icon: IconComponent;
  tone: Tone;
  title: string;
  message?: string;
  /** The buttons. */
  children: ReactNode;
}

export function SummaryCard({ icon, tone, title, message, children }: SummaryCardProps): ReactNode {
  return (
    <Card style={styles.card}>
      <View accessible style={styles.summary}>
        <IconTile icon={icon} tone={tone} size={40} />
        <View style={styles.texts}>
          <Text variant="headline">{title}</Text>
          {message !== undefined && (
            <Text variant="caption" color="textSecondary">
              {message}
            </Text>
          )}
        </View>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: { gap: theme.spacing.md },
  summary: { flexDirection: 'row', gap: theme.spacing.md },
  texts: { flex: 1, justifyContent: 'center' },
}));
