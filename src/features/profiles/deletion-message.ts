import type { SyncBackend } from '@/features/sync/engine/sync-configuration';
import type { MessageId } from '@/i18n/catalog';

/** A deletion that includes the companion used for sync stops sync, so it cannot reach the other devices. */
export function getDeletionMessageId(services: { id: string }[], syncBackend: SyncBackend | undefined): MessageId {
  const stopsSync = syncBackend?.type === 'companion' && services.some(({ id }) => id === syncBackend.serviceId);
  return stopsSync ? 'profiles.delete.stopsSync' : 'profiles.delete.message';
}
