import type { HostKey } from '@media-control/terminal/protocol';
import { useRouter } from 'expo-router';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';

import type { Service } from '@/database/schema/services';
import { useI18n } from '@/i18n/use-i18n';
import { ListGroup } from '@/ui/components/lists/list-group';

import { FingerprintCommandRow, HostKeyRow } from './host-key-row';
import { PromptLayout } from './prompt-layout';

interface UnknownHostKeyPromptProps {
  serviceName: string;
  hostKey: HostKey;
  onTrust: () => void;
  onCancel: () => void;
}

export function UnknownHostKeyPrompt({
  serviceName,
  hostKey,
  onTrust,
  onCancel,
}: UnknownHostKeyPromptProps): ReactNode {
  const { formatMessage } = useI18n();

  return (
    <PromptLayout
      icon={ShieldCheck}
      tone="accent"
      title={formatMessage('hostKey.unknown.title', { service: serviceName })}
      message={formatMessage('hostKey.unknown.message')}
      action={{ label: formatMessage('hostKey.trust'), onPress: onTrust }}
      secondaryAction={{ label: formatMessage('common.cancel'), onPress: onCancel }}
    >
      <ListGroup>
        <HostKeyRow kind="presented" hostKey={hostKey} />
        <FingerprintCommandRow hostKey={hostKey} />
      </ListGroup>
    </PromptLayout>
  );
}

interface ChangedHostKeyMessageProps {
  service: Service;
  keys: { pinnedKey: HostKey; changedKey: HostKey };
  onRetry: () => void;
}

/** Offers no way to trust the new key. Only the service's settings do. */
export function ChangedHostKeyMessage({ service, keys, onRetry }: ChangedHostKeyMessageProps): ReactNode {
  const router = useRouter();
  const { formatMessage } = useI18n();

  return (
    <PromptLayout
      icon={ShieldAlert}
      tone="danger"
      title={formatMessage('hostKey.changed.title')}
      message={formatMessage('hostKey.changed.message', { service: service.name })}
      action={{
        label: formatMessage('terminal.openSettings'),
        onPress: () => router.push(`/services/edit/${service.id}`),
      }}
      secondaryAction={{ label: formatMessage('terminal.reconnect'), onPress: onRetry }}
    >
      <ListGroup>
        <HostKeyRow kind="pinned" hostKey={keys.pinnedKey} />
        <HostKeyRow kind="changed" hostKey={keys.changedKey} />
      </ListGroup>
    </PromptLayout>
  );
}
