import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { ServiceResult } from '@/connections/queries/use-service-query';
import { ServiceBanner } from '@/features/service-state/service-banner';

/** Has a banner only above data from an earlier read. Without data, the grid shows the failure itself. */
export function GridHeader({ result, children }: { result: ServiceResult<unknown>; children: ReactNode }): ReactNode {
  return (
    <View style={styles.header}>
      {children}
      {result.data !== undefined && <ServiceBanner results={[result]} />}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  header: { gap: theme.spacing.md, paddingBottom: theme.spacing.lg },
}));
