import CircleArrowDown from 'lucide-react-native/icons/circle-arrow-down';
import type { ReactNode } from 'react';

import { NoServiceMessage } from '@/features/service-state/no-service-message';
import { useI18n } from '@/i18n/use-i18n';
import type { StateMessageProps } from '@/ui/components/feedback/state-message';

export function NoClientMessage({ layout }: Pick<StateMessageProps, 'layout'>): ReactNode {
  const { formatMessage } = useI18n();

  return (
    <NoServiceMessage
      layout={layout}
      capability="downloadClient"
      icon={CircleArrowDown}
      title={formatMessage('downloads.noService.title')}
      message={formatMessage('downloads.noService.message')}
    />
  );
}
