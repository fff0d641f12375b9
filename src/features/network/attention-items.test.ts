import type { NetworkDevice } from '@media-control/services/model/network-controller';

import { createTestI18n } from '@test/create-test-i18n';
import { createNetworkDevice } from '@test/factories/network-devices';

import { listAttentionItems } from './attention-items';

const i18n = createTestI18n();
const NOW_MS = Date.parse('2027-01-09');

test.each<[string, Partial<NetworkDevice>, string[]]>([
  ['reports offline equipment', { kind: 'equipment', isOnline: false }, ['atlas is offline']],
  ['ignores an offline client', { kind: 'wired', isOnline: false }, []],
  [
    'reports a key that expires within a week',
    { keyExpiresAtMs: Date.parse('2027-01-16') },
    ['The key for atlas expires soon'],
  ],
  ['ignores a key that expires later', { keyExpiresAtMs: Date.parse('2027-01-17') }, []],
  ['ignores a key that has expired', { keyExpiresAtMs: Date.parse('2026-06-01') }, []],
])('%s', (_title, overrides, expectedTitles) => {
  const items = listAttentionItems([createNetworkDevice({ name: 'atlas', ...overrides })], i18n, NOW_MS);

  expect(items.map(({ title }) => title)).toEqual(expectedTitles);
});
