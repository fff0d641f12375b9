import { useRouter } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { ServiceErrorMessage } from '@/features/service-state/service-error-message';
import { useI18n } from '@/i18n/use-i18n';
import { StateMessage } from '@/ui/components/feedback/state-message';

import { HEADER_CLEARANCE } from './title-hero';
import { TitleSkeleton } from './title-skeleton';
import type { TitleDetail } from './use-title-detail';

/** The screen while nothing describes the title: loading, failed or unknown to every service. */
export function TitlePlaceholder({ results, isLoading }: Pick<TitleDetail, 'results' | 'isLoading'>): ReactNode {
  const router = useRouter();
  const { formatMessage } = useI18n();
  const failedResult = results.find(({ error }) => error);

  if (isLoading) {
    return <TitleSkeleton />;
  }
  return (
    <View style={styles.message}>
      {failedResult?.error ? (
        <ServiceErrorMessage service={failedResult.service} error={failedResult.error} />
      ) : (
        <StateMessage
          icon={SearchX}
          title={formatMessage('title.notFound.title')}
          message={formatMessage('title.notFound.message')}
          action={{ label: formatMessage('title.notFound.action'), onPress: () => router.back() }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  message: { flexGrow: 1, paddingTop: HEADER_CLEARANCE, paddingHorizontal: theme.screenInset },
}));
