import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

export function Separator(): ReactNode {
  return <View style={styles.separator} />;
}

const styles = StyleSheet.create((theme) => ({
  separator: { height: 1, backgroundColor: theme.colors.separator },
}));
