import { ServiceError } from '@media-control/services/http/service-error';
import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useRuntimeState } from '@/connections/runtime-context';
import { CertificateApproval } from '@/features/services/connection-test/certificate-approval';
import { FailureText } from '@/features/services/connection-test/failure-text';
import { useI18n } from '@/i18n/use-i18n';
import { Button } from '@/ui/components/controls/button';
import { useConfirm } from '@/ui/components/feedback/use-confirm';
import { Card } from '@/ui/components/layout/card';
import { IconTile } from '@/ui/components/status/icon-tile';

import { describeSyncError } from '../describe-sync-error';
import type { SyncBackend } from '../engine/sync-configuration';
import { SyncError, type SyncErrorKind } from '../sync-error';
import type { SetupValues } from './setup-values';
import type { SaveOptions } from './use-sync-setup';

const UNREADABLE_BLOB_KINDS: SyncErrorKind[] = ['wrongPassphrase', 'damaged', 'foreignFile', 'tooLarge'];

interface SetupFailureProps {
  error: Error;
  backend: SyncBackend;
  serverName?: string;
  onRetry: (options?: SaveOptions) => void;
}

/** Why setup failed, with the control that remedies it where there is one. */
export function SetupFailure({ error, backend, serverName, onRetry }: SetupFailureProps): ReactNode {
  const { formatMessage } = useI18n();
  const confirm = useConfirm();
  const { setValue } = useFormContext<SetupValues>();
  const hasServices = useRuntimeState(({ ownServiceIds }) => ownServiceIds.length > 0);

  const { icon, title, message } = describeSyncError(error, formatMessage, serverName);
  const presentedFingerprint = error instanceof ServiceError ? error.details.presentedFingerprint : undefined;
  // A device without services has no data to replace the blob with.
  const canReplaceBlob = hasServices && error instanceof SyncError && UNREADABLE_BLOB_KINDS.includes(error.kind);

  function pinCertificate(url: string): void {
    setValue('pin', { url, fingerprint: presentedFingerprint });
    onRetry();
  }

  async function confirmReplacement(): Promise<void> {
    const isConfirmed = await confirm({
      title: formatMessage('sync.replace.title'),
      message: formatMessage('sync.replace.message'),
      confirmLabel: formatMessage('sync.replace.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      onRetry({ replacesBlob: true });
    }
  }

  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <IconTile icon={icon} tone="danger" />
        <View style={styles.text}>
          <FailureText title={title} message={message} />
        </View>
      </View>
      {backend.type === 'webdav' && presentedFingerprint !== undefined && (
        <CertificateApproval
          pinnedFingerprint={backend.address.fingerprint}
          presentedFingerprint={presentedFingerprint}
          onApprove={() => pinCertificate(backend.address.url)}
        />
      )}
      {canReplaceBlob && (
        <Button
          variant="secondary"
          size="medium"
          label={formatMessage('sync.replace')}
          onPress={() => void confirmReplacement()}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: { gap: theme.spacing.md },
  summary: { flexDirection: 'row', gap: theme.spacing.md },
  text: { flex: 1 },
}));
