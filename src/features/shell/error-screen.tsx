import type { ErrorBoundaryProps } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode, useEffect } from 'react';

import { useRuntime } from '@/connections/runtime-context';
import { useI18n } from '@/i18n/use-i18n';
import type { ButtonAction } from '@/ui/components/controls/button';

import { FailureView } from './failure-view';

interface ErrorScreenProps extends ErrorBoundaryProps {
  secondaryAction?: ButtonAction;
}

/** Replaces a screen that threw while rendering. */
export function ErrorScreen({ error, retry, secondaryAction }: ErrorScreenProps): ReactNode {
  const { formatMessage } = useI18n();
  const { crashReporter } = useRuntime().platform;

  useEffect(() => crashReporter?.reportError(error), [crashReporter, error]);

  return (
    <FailureView
      icon={TriangleAlert}
      tone="warning"
      title={formatMessage('shell.screenError.title')}
      message={formatMessage('shell.screenError.message')}
      action={{ label: formatMessage('common.retry'), onPress: () => void retry() }}
      secondaryAction={secondaryAction}
    />
  );
}
