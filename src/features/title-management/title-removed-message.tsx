import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';

import { useI18n } from '@/i18n/use-i18n';
import { StateMessage, type StateMessageProps } from '@/ui/components/feedback/state-message';

export function TitleRemovedMessage({ layout }: Pick<StateMessageProps, 'layout'>): ReactNode {
  const { formatMessage } = useI18n();

  return (
    <StateMessage
      layout={layout}
      icon={SearchX}
      title={formatMessage('manage.notFound.title')}
      message={formatMessage('manage.notFound.message')}
    />
  );
}
