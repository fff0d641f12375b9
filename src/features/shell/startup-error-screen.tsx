import Database from 'lucide-react-native/icons/database';
import type { ReactNode } from 'react';

import { useI18n } from '@/i18n/use-i18n';

import { FailureView } from './failure-view';

export function StartupErrorScreen({ onRetry }: { onRetry: () => void }): ReactNode {
  const { formatMessage } = useI18n();

  return (
    <FailureView
      icon={Database}
      tone="danger"
      title={formatMessage('startupError.title')}
      message={formatMessage('startupError.message')}
      action={{ label: formatMessage('startupError.retry'), onPress: onRetry }}
    />
  );
}
