import type { HostKey } from '@media-control/terminal/protocol';
import { useMutation, useQuery } from '@tanstack/react-query';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactNode } from 'react';

import { useRuntime } from '@/connections/runtime-context';
import { pinHostKey } from '@/database/repositories/host-key-repository';
import type { Service } from '@/database/schema/services';
import { useShowStorageError } from '@/features/settings/use-show-storage-error';
import { getHostKeyQuery } from '@/features/terminal/host-key-query';
import { FingerprintCommandRow, HostKeyRow } from '@/features/terminal/status/host-key-row';
import { useI18n } from '@/i18n/use-i18n';
import { showToast } from '@/ui/components/feedback/show-toast';
import { useConfirm } from '@/ui/components/feedback/use-confirm';
import { Section } from '@/ui/components/layout/section';
import { ActionRow } from '@/ui/components/lists/action-row';
import { ListGroup } from '@/ui/components/lists/list-group';

/** Shows the pinned host key. This is the only place where a changed key can be trusted. */
export function HostKeySection({ service }: { service: Service }): ReactNode {
  const { database } = useRuntime();
  const confirm = useConfirm();
  const { formatMessage } = useI18n();
  const { data: record, refetch } = useQuery(getHostKeyQuery(database, service));

  async function confirmAndPinKey(changedKey: HostKey): Promise<void> {
    const isConfirmed = await confirm({
      title: formatMessage('hostKey.replace.title', { service: service.name }),
      message: formatMessage('hostKey.replace.message'),
      confirmLabel: formatMessage('hostKey.replace.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await pinHostKey(database, service.id, changedKey);
      await refetch();
      showToast({ kind: 'success', title: formatMessage('hostKey.replaced') });
    }
  }

  const replacement = useMutation({ mutationFn: confirmAndPinKey, onError: useShowStorageError() });

  if (!record) {
    return null;
  }
  const { pinnedKey, changedKey } = record;
  return (
    <Section title={formatMessage('hostKey.title')}>
      <ListGroup>
        <HostKeyRow kind="pinned" hostKey={pinnedKey} />
        {changedKey && <HostKeyRow kind="changed" hostKey={changedKey} />}
        {changedKey && <FingerprintCommandRow hostKey={changedKey} />}
        {changedKey && (
          <ActionRow
            icon={ShieldAlert}
            tone="danger"
            title={formatMessage('hostKey.replace')}
            onPress={() => replacement.mutate(changedKey)}
          />
        )}
      </ListGroup>
    </Section>
  );
}
