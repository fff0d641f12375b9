import { useRouter } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';

import { useRefresh } from '@/connections/queries/use-refresh';
import { useI18n } from '@/i18n/use-i18n';
import { StateMessage } from '@/ui/components/feedback/state-message';

export function EmptyFeedMessage(): ReactNode {
  const { formatMessage } = useI18n();
  const { isRefreshing, startRefresh } = useRefresh();

  return (
    <StateMessage
      icon={Compass}
      title={formatMessage('discover.emptyFeed.title')}
      message={formatMessage('discover.emptyFeed.message')}
      action={{ label: formatMessage('common.retry'), isLoading: isRefreshing, onPress: startRefresh }}
    />
  );
}

/** Takes the place of the feeds when only library managers are connected. */
export function SearchOnlyMessage(): ReactNode {
  const router = useRouter();
  const { formatMessage } = useI18n();

  return (
    <StateMessage
      icon={Search}
      title={formatMessage('discover.searchOnly.title')}
      message={formatMessage('discover.searchOnly.message')}
      secondaryAction={{
        label: formatMessage('discover.searchOnly.action'),
        onPress: () => router.push({ pathname: '/services', params: { capability: 'requestManager' } }),
      }}
    />
  );
}
