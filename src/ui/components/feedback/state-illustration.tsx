import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { type Tone, toneColorNames } from '../../theme/themes';
import { Icon, type IconComponent } from '../icon';

/** Three overlapping poster shapes, with `icon` on the middle one. */
export function StateIllustration({ icon, tone }: { icon: IconComponent; tone: Tone }): ReactNode {
  return (
    <View style={styles.illustration}>
      <View style={styles.sidePoster(-1)} />
      <View style={styles.sidePoster(1)} />
      <View style={styles.middlePoster(tone)}>
        <Icon icon={icon} size={36} strokeWidth={1.75} color={toneColorNames[tone]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  illustration: { alignItems: 'center', justifyContent: 'center' },
  sidePoster: (direction: -1 | 1) => ({
    position: 'absolute',
    width: 68,
    height: 102,
    borderRadius: theme.radii.backdrop,
    borderWidth: 1,
    borderColor: theme.colors.separator,
    backgroundColor: theme.colors.surface,
    transform: [{ translateX: direction * 50 }, { translateY: 6 }, { rotate: `${direction * 12}deg` }],
  }),
  middlePoster: (tone: Tone) => ({
    width: 84,
    height: 124,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 16,
    backgroundColor: theme.tints[tone],
    boxShadow: `0 8px 24px ${theme.colors.shadow}`,
  }),
}));
