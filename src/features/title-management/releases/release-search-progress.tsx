import { type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useI18n } from '@/i18n/use-i18n';
import { Spinner } from '@/ui/components/feedback/spinner';
import { Card } from '@/ui/components/layout/card';
import { ListRow } from '@/ui/components/lists/list-row';
import { ListSkeleton } from '@/ui/components/lists/list-skeleton';

const SLOW_SEARCH_THRESHOLD_MS = 15_000;

export function ReleaseSearchProgress({ serviceName }: { serviceName: string }): ReactNode {
  const { formatMessage } = useI18n();
  const [phase, setPhase] = useState<'searching' | 'slow'>('searching');

  useEffect(() => {
    const timer = setTimeout(() => setPhase('slow'), SLOW_SEARCH_THRESHOLD_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <View style={styles.container}>
      <Card role="status" aria-live="polite" isPadded={false}>
        <ListRow
          leading={<Spinner color="accent" />}
          title={formatMessage(`releases.${phase}.title`)}
          subtitle={formatMessage(`releases.${phase}.message`, { service: serviceName })}
        />
      </Card>
      <ListSkeleton rowCount={6} leading="none" />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  container: { gap: theme.spacing.md },
}));
