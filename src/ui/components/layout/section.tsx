import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { SectionHeader, type SectionHeaderProps } from './section-header';

interface SectionProps extends SectionHeaderProps {
  children: ReactNode;
}

export function Section({ children, ...headerProps }: SectionProps): ReactNode {
  return (
    <View style={headerProps.size === 'large' ? styles.large : styles.small}>
      <SectionHeader {...headerProps} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  large: { gap: 10, paddingTop: 10 },
  small: { gap: theme.spacing.sm, paddingTop: 6 },
}));
