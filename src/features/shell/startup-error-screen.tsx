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
      title={formatMessage('shell.startupError.title')}
      message={formatMessage('shell.startupError.message')}
      action={{ label: formatMessage('common.retry'), onPress: onRetry }}
    />
  );
}
