import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { type Tone, toneColorNames } from '../../theme/themes';
import { Icon, type IconComponent } from '../icon';

interface IconTileProps {
  icon: IconComponent;
  tone?: Tone;
  size?: number;
}

const ICON_SIZE_RATIO = 0.54;
const RADIUS_RATIO = 0.3;

export function IconTile({ icon, tone = 'neutral', size = 34 }: IconTileProps): ReactNode {
  return (
    <View style={styles.tile(tone, size)}>
      <Icon icon={icon} size={Math.round(size * ICON_SIZE_RATIO)} color={toneColorNames[tone]} />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  tile: (tone: Tone, size: number) => ({
    width: size,
    height: size,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: size * RADIUS_RATIO,
    borderCurve: 'continuous',
    backgroundColor: theme.tints[tone],
  }),
}));
