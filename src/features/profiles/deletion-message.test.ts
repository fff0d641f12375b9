import type { SyncBackend } from '@/features/sync/engine/sync-configuration';
import { WEBDAV_BACKEND } from '@test/webdav-network';

import { getDeletionMessageId } from './deletion-message';

const SERVICES = [{ id: 'radarr' }, { id: 'companion' }];

test('warns that sync stops when the profile holds the companion used for sync', () => {
  const syncBackend: SyncBackend = { type: 'companion', serviceId: 'companion' };

  expect(getDeletionMessageId(SERVICES, syncBackend)).toBe('profiles.delete.stopsSync');
});

test.each<[string, SyncBackend | undefined]>([
  ['is off', undefined],
  ['uses WebDAV', WEBDAV_BACKEND],
  ['uses the companion of another profile', { type: 'companion', serviceId: 'other-companion' }],
])('gives no warning when sync %s', (_description, syncBackend) => {
  expect(getDeletionMessageId(SERVICES, syncBackend)).toBe('profiles.delete.message');
});
