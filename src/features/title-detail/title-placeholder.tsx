import { useRouter } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';

import { ServiceErrorMessage } from '@/features/service-state/service-error-message';
import { useI18n } from '@/i18n/use-i18n';
import { StateMessage } from '@/ui/components/feedback/state-message';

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
  if (failedResult?.error) {
    return <ServiceErrorMessage service={failedResult.service} error={failedResult.error} />;
  }
  return (
    <StateMessage
      icon={SearchX}
      title={formatMessage('title.notFound.title')}
      message={formatMessage('title.notFound.message')}
      action={{ label: formatMessage('title.notFound.action'), onPress: () => router.back() }}
    />
  );
}
