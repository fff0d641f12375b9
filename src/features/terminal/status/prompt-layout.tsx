import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Button, type ButtonAction } from '@/ui/components/controls/button';
import type { IconComponent } from '@/ui/components/icon';
import { IconTile } from '@/ui/components/status/icon-tile';
import { Text } from '@/ui/components/text';
import type { Tone } from '@/ui/theme/themes';

interface PromptLayoutProps {
  icon: IconComponent;
  tone: Tone;
  title: string;
  message: string;
  action: ButtonAction;
  secondaryAction: ButtonAction;
  children: ReactNode;
}

/** A question that interrupts a connection, with its evidence or fields above its two answers. */
export function PromptLayout({
  icon,
  tone,
  title,
  message,
  action,
  secondaryAction,
  children,
}: PromptLayoutProps): ReactNode {
  return (
    <View style={styles.prompt}>
      <View style={styles.heading}>
        <IconTile icon={icon} tone={tone} size={56} />
        <Text role="heading" variant="heading" align="center" style={styles.title}>
          {title}
        </Text>
        <Text variant="paragraph" color="textSecondary" align="center">
          {message}
        </Text>
      </View>
      <View style={styles.body}>{children}</View>
      <View style={styles.actions}>
        <Button {...action} />
        <Button {...secondaryAction} variant="plain" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  prompt: { gap: theme.spacing.xl },
  heading: { alignItems: 'center', gap: theme.spacing.sm, paddingHorizontal: theme.spacing.sm },
  title: { paddingTop: theme.spacing.sm },
  body: { gap: theme.spacing.md },
  actions: { gap: theme.spacing.xs },
}));
