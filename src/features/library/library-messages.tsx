import { useRouter } from 'expo-router';
import LibraryBig from 'lucide-react-native/icons/library-big';
import ListFilter from 'lucide-react-native/icons/list-filter';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';

import { NoServiceMessage } from '@/features/service-state/no-service-message';
import { ServiceErrorMessage } from '@/features/service-state/service-error-message';
import { useI18n } from '@/i18n/use-i18n';
import { StateMessage } from '@/ui/components/feedback/state-message';

import { hasActiveFilter } from './filter-titles';
import type { Library } from './use-library';
import type { LibrarySelection } from './use-library-selection';

/** Explains why the index has no title at all. */
export function EmptyLibraryMessage({ refreshResults }: Pick<Library, 'refreshResults'>): ReactNode {
  const router = useRouter();
  const { formatMessage } = useI18n();
  const failedResult = refreshResults.find(({ error }) => error);

  if (refreshResults.length === 0) {
    return (
      <NoServiceMessage
        capability="mediaServer"
        icon={LibraryBig}
        title={formatMessage('library.noService.title')}
        message={formatMessage('library.noService.message')}
      />
    );
  }
  if (failedResult?.error) {
    return <ServiceErrorMessage service={failedResult.service} error={failedResult.error} />;
  }
  return (
    <StateMessage
      icon={LibraryBig}
      title={formatMessage('library.empty.title')}
      message={formatMessage('library.empty.message')}
      action={{
        label: formatMessage('library.empty.action'),
        icon: Search,
        onPress: () => router.navigate('/discover'),
      }}
    />
  );
}

export function NoMatchMessage({ selection }: { selection: LibrarySelection }): ReactNode {
  const router = useRouter();
  const { formatMessage } = useI18n();
  const query = selection.query.trim();

  if (hasActiveFilter(selection.filters)) {
    return (
      <StateMessage
        icon={ListFilter}
        title={formatMessage('library.noMatch.title')}
        message={formatMessage('library.noMatch.filtersMessage')}
        action={{ label: formatMessage('library.clearFilters'), onPress: () => selection.setFilters({}) }}
      />
    );
  }
  return (
    <StateMessage
      icon={SearchX}
      title={formatMessage('library.noMatch.title')}
      message={formatMessage('library.noMatch.queryMessage', { query })}
      action={{
        label: formatMessage('library.noMatch.action'),
        onPress: () => router.navigate({ pathname: '/discover', params: { query } }),
      }}
    />
  );
}
