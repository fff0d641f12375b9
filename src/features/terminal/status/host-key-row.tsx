import type { HostKey } from '@media-control/terminal/protocol';
import type { ReactNode } from 'react';

import { joinDetails } from '@/i18n/join-details';
import { useI18n } from '@/i18n/use-i18n';
import { CodeRow } from '@/ui/components/lists/code-row';

/** The name that `ssh-keygen -t` and the key's file use: `ed25519`, `ecdsa` or `rsa`. */
function getAlgorithmName({ keyType }: HostKey): string {
  return keyType.replace(/^ssh-|-sha2-.*$/g, '');
}

export function HostKeyRow({
  kind,
  hostKey,
}: {
  kind: 'presented' | 'pinned' | 'changed';
  hostKey: HostKey;
}): ReactNode {
  const { formatMessage } = useI18n();
  const label = joinDetails([formatMessage(`hostKey.${kind}`), getAlgorithmName(hostKey).toUpperCase()]);

  return <CodeRow label={label} code={hostKey.fingerprint} color={kind === 'changed' ? 'danger' : 'text'} />;
}

/** The command that prints the same fingerprint on the server. */
export function FingerprintCommandRow({ hostKey }: { hostKey: HostKey }): ReactNode {
  const { formatMessage } = useI18n();
  const command = `ssh-keygen -lf /etc/ssh/ssh_host_${getAlgorithmName(hostKey)}_key.pub`;

  return <CodeRow label={formatMessage('hostKey.command')} code={command} />;
}
