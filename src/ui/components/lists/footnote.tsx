import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { type Tone, toneColorNames } from '../../theme/themes';
import { Icon, type IconComponent } from '../icon';
import { Text } from '../text';

interface FootnoteProps {
  icon?: IconComponent;
  iconTone?: Tone;
  children: string;
}

/** An explanation below a card. */
export function Footnote({ icon, iconTone = 'accent', children }: FootnoteProps): ReactNode {
  return (
    <View style={styles.footnote}>
      {icon && <Icon icon={icon} size={16} color={toneColorNames[iconTone]} />}
      <Text variant="caption" color="textSecondary" style={styles.text}>
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  footnote: { flexDirection: 'row', gap: 6, paddingHorizontal: theme.spacing.lg },
  text: { flex: 1 },
}));
