import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { ScrollScreen } from './scroll-screen';

const PANE_WIDTH = 392;

/** The column beside a list, where `useHasDetailPane` finds room for it. */
export function DetailPane({ children }: { children: ReactNode }): ReactNode {
  return (
    <View style={styles.pane}>
      <ScrollScreen width="edgeToEdge">{children}</ScrollScreen>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  pane: { width: PANE_WIDTH, paddingRight: theme.screenInset.wide },
}));
