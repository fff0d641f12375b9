import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';

import { useI18n } from '@/i18n/use-i18n';
import { StateMessage, type StateMessageProps } from '@/ui/components/feedback/state-message';

export function ClosedFindingMessage({ layout }: Pick<StateMessageProps, 'layout'>): ReactNode {
  const { formatMessage } = useI18n();
  return (
    <StateMessage
      layout={layout}
      icon={Check}
      tone="success"
      title={formatMessage('doctor.closed.title')}
      message={formatMessage('doctor.closed.message')}
    />
  );
}
