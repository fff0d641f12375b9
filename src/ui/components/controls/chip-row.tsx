import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useFullBleedScrollProps } from '../layout/use-full-bleed-scroll-props';

/** Place it inside the screen's inset; the chips scroll to the screen's edges. */
export function ChipRow({ children }: { children: ReactNode }): ReactNode {
  const scrollProps = useFullBleedScrollProps();

  return (
    <ScrollView {...scrollProps}>
      <View style={styles.chips}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create((theme) => ({
  chips: { flexDirection: 'row', gap: theme.spacing.sm },
}));
