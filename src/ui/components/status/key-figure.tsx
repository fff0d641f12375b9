import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { ColorName } from '../../theme/themes';
import { Text } from '../text';

/** A large number with the words that follow it: "18 of 20 running". */
export function KeyFigure({ value, unit, color }: { value: string; unit: string; color?: ColorName }): ReactNode {
  return (
    <View style={styles.figure}>
      <Text variant="title" color={color} isTabular>
        {value}
      </Text>
      <Text color="textSecondary">{unit}</Text>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  figure: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: theme.spacing.xs },
}));
