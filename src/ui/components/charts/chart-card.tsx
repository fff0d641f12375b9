import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Card } from '../layout/card';
import { SectionHeader, type SectionHeaderProps } from '../layout/section-header';

interface ChartCardProps extends Pick<SectionHeaderProps, 'title' | 'detail'> {
  children: ReactNode;
}

export function ChartCard({ children, ...headerProps }: ChartCardProps): ReactNode {
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <SectionHeader {...headerProps} />
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: { gap: theme.spacing.md },
  // Cancels the inset that SectionHeader has above a card.
  header: { marginHorizontal: -theme.spacing.xs },
}));
