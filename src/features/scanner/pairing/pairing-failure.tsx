import { hasErrorKind, ServiceError } from '@media-control/services/http/service-error';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactNode } from 'react';

import { describeServiceError, type ErrorDescription } from '@/features/service-state/describe-service-error';
import type { FormatMessage } from '@/i18n/catalog';
import { useI18n } from '@/i18n/use-i18n';
import { StateMessage } from '@/ui/components/feedback/state-message';
import { ScrollScreen } from '@/ui/navigation/scroll-screen';

function describeFailure(error: Error, host: string, formatMessage: FormatMessage): Omit<ErrorDescription, 'remedy'> {
  if (!(error instanceof ServiceError)) {
    return {
      icon: CircleAlert,
      tone: 'danger',
      title: formatMessage('settings.storageError.title'),
      message: formatMessage('settings.storageError.message'),
    };
  }
  const description = describeServiceError(error, host, formatMessage);
  if (!hasErrorKind(error, 'certificate', 'unreachable', 'timeout')) {
    return description;
  }
  const cause = error.kind === 'certificate' ? 'certificate' : 'unreachable';
  return {
    ...description,
    title: formatMessage(`pairing.${cause}.title`),
    message: formatMessage(`pairing.${cause}.message`, { host }),
  };
}

interface PairingFailureProps {
  error: Error;
  host: string;
  onRetry: () => void;
  onScanAgain: () => void;
}

export function PairingFailure({ error, host, onRetry, onScanAgain }: PairingFailureProps): ReactNode {
  const { formatMessage } = useI18n();
  const { icon, tone, title, message } = describeFailure(error, host, formatMessage);
  const canRetry = hasErrorKind(error, 'unreachable', 'timeout', 'rateLimited');
  const retryAction = { label: formatMessage('common.retry'), onPress: onRetry };
  const scanAction = { label: formatMessage('remedy.pairAgain'), icon: ScanLine, onPress: onScanAgain };

  return (
    <ScrollScreen>
      <StateMessage
        icon={icon}
        tone={tone}
        title={title}
        message={message}
        action={canRetry ? retryAction : scanAction}
        secondaryAction={canRetry ? scanAction : undefined}
      />
    </ScrollScreen>
  );
}
