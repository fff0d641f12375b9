import BookOpen from 'lucide-react-native/icons/book-open';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';

import type { Service } from '@/database/schema/services';
import { useI18n } from '@/i18n/use-i18n';
import { StateMessage } from '@/ui/components/feedback/state-message';

export function EmptyBooksMessage({ service, isSearch = false }: { service: Service; isSearch?: boolean }): ReactNode {
  const { formatMessage } = useI18n();
  const state = isSearch ? 'noMatch' : 'empty';

  return (
    <StateMessage
      icon={isSearch ? SearchX : BookOpen}
      title={formatMessage(`books.${state}.title`)}
      message={formatMessage(`books.${state}.message`, { service: service.name })}
    />
  );
}
