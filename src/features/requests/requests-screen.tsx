import { useRouter } from 'expo-router';
import Inbox from 'lucide-react-native/icons/inbox';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';

import { requestsQuery } from '@/connections/queries/request-manager-queries';
import { useRefresh } from '@/connections/queries/use-refresh';
import { useServiceQueries } from '@/connections/queries/use-service-query';
import { type FeedState, selectFeedState } from '@/features/service-state/feed-state';
import { NoServiceMessage } from '@/features/service-state/no-service-message';
import { ServiceBanner } from '@/features/service-state/service-banner';
import { ServiceErrorMessage } from '@/features/service-state/service-error-message';
import { useI18n } from '@/i18n/use-i18n';
import { StateMessage } from '@/ui/components/feedback/state-message';
import { ScreenHeader } from '@/ui/navigation/screen-header';
import { ScrollScreen } from '@/ui/navigation/scroll-screen';

import { mergeRequests } from './list/list-items';
import { RequestList } from './list/request-list';
import { RequestListSkeleton } from './list/request-list-skeleton';

const POLL_INTERVAL_MS = 60_000;

export function RequestsScreen(): ReactNode {
  const { formatMessage } = useI18n();
  const { refreshQueries } = useRefresh();
  const results = useServiceQueries(requestsQuery, {}, { pollIntervalMs: POLL_INTERVAL_MS });
  const items = mergeRequests(results);
  const state = selectFeedState(results, items.length);

  return (
    <>
      <ScreenHeader variant="topLevel" title={formatMessage('shell.requests')} />
      {state.kind === 'loaded' ? (
        <RequestList items={items} results={results} />
      ) : (
        <ScrollScreen width="full" onRefresh={refreshQueries}>
          {state.kind !== 'failed' && <ServiceBanner results={results} />}
          <ListPlaceholder state={state} />
        </ScrollScreen>
      )}
    </>
  );
}

function ListPlaceholder({ state }: { state: FeedState }): ReactNode {
  const router = useRouter();
  const { formatMessage } = useI18n();

  switch (state.kind) {
    case 'loading':
      return <RequestListSkeleton />;
    case 'failed':
      return <ServiceErrorMessage service={state.service} error={state.error} />;
    case 'noService':
      return (
        <NoServiceMessage
          capability="requestManager"
          icon={Inbox}
          title={formatMessage('requests.noService.title')}
          message={formatMessage('requests.noService.message')}
        />
      );
    default:
      return (
        <StateMessage
          icon={Inbox}
          title={formatMessage('requests.empty.title')}
          message={formatMessage('requests.empty.message')}
          action={{
            label: formatMessage('library.empty.action'),
            icon: Search,
            onPress: () => router.dismissTo('/discover'),
          }}
        />
      );
  }
}
