import { useRouter } from 'expo-router';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Popcorn from 'lucide-react-native/icons/popcorn';
import type { ReactNode } from 'react';

import type { FeedState } from '@/features/service-state/feed-state';
import { NoServiceMessage } from '@/features/service-state/no-service-message';
import { ServiceErrorMessage } from '@/features/service-state/service-error-message';
import { useI18n } from '@/i18n/use-i18n';
import { StateMessage } from '@/ui/components/feedback/state-message';

import type { TasteProfile } from '../figures/taste-profile';
import { TasteCard, TasteCardSkeleton } from './taste-card';

interface TasteSummaryProps {
  state: FeedState;
  profile: TasteProfile;
  viewerName?: string;
  layout: 'screen' | 'card';
}

/** The taste sentence, or why there is none. */
export function TasteSummary({ state, profile, viewerName, layout }: TasteSummaryProps): ReactNode {
  const router = useRouter();
  const { formatMessage } = useI18n();

  switch (state.kind) {
    case 'loaded':
      return <TasteCard profile={profile} viewerName={viewerName} />;
    case 'loading':
      return <TasteCardSkeleton />;
    case 'failed':
      return <ServiceErrorMessage layout={layout} service={state.service} error={state.error} />;
    case 'noService':
      return (
        <NoServiceMessage
          layout={layout}
          capability="mediaServer"
          icon={ChartColumn}
          title={formatMessage('stats.noService.title')}
          message={formatMessage('stats.noService.message')}
        />
      );
    case 'empty':
      return (
        <StateMessage
          layout={layout}
          icon={Popcorn}
          tone="accent"
          title={formatMessage('stats.noHistory.title')}
          message={formatMessage('stats.noHistory.message')}
          action={{ label: formatMessage('home.empty.action'), onPress: () => router.dismissTo('/library') }}
        />
      );
  }
}
