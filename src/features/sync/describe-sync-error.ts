import { ServiceError } from '@media-control/services/http/service-error';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import FileX from 'lucide-react-native/icons/file-x';
import KeyRound from 'lucide-react-native/icons/key-round';

import { describeServiceError, type ErrorDescription } from '@/features/service-state/describe-service-error';
import type { FormatMessage } from '@/i18n/catalog';

import type { SyncBackend } from './engine/sync-configuration';
import type { SyncStatus } from './queries';
import { SyncError, type SyncErrorKind } from './sync-error';

const STYLE_BY_KIND: Record<SyncErrorKind, Pick<ErrorDescription, 'icon' | 'remedy'>> = {
  wrongPassphrase: { icon: KeyRound, remedy: 'signIn' },
  foreignFile: { icon: FileX, remedy: 'editService' },
  damaged: { icon: FileX, remedy: 'editService' },
  tooLarge: { icon: FileX, remedy: 'editService' },
  newerFormat: { icon: CircleAlert, remedy: 'retry' },
  writeConflict: { icon: CircleAlert, remedy: 'retry' },
  companionMissing: { icon: CircleAlert, remedy: 'editService' },
};

export function getServerName(backend: SyncBackend, { companions }: SyncStatus): string | undefined {
  return backend.type === 'webdav'
    ? new URL(backend.address.url).hostname
    : companions.find(({ id }) => id === backend.serviceId)?.name;
}

/** `serverName` is the source of the data. Omit it for a backup file. */
export function describeSyncError(error: Error, formatMessage: FormatMessage, serverName?: string): ErrorDescription {
  if (error instanceof ServiceError) {
    return describeServiceError(error, serverName ?? formatMessage('sync.server'), formatMessage);
  }
  if (error instanceof SyncError) {
    const values = { source: serverName === undefined ? 'file' : 'server' };
    return {
      ...STYLE_BY_KIND[error.kind],
      tone: 'danger',
      title: formatMessage(`syncError.${error.kind}.title`, values),
      message: formatMessage(`syncError.${error.kind}.message`, values),
    };
  }
  return {
    icon: CircleAlert,
    tone: 'danger',
    remedy: 'retry',
    title: formatMessage('settings.storageError.title'),
    message: formatMessage('settings.storageError.message'),
  };
}
