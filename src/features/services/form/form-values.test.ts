import type { ServiceType } from '@media-control/services/registry';

import { createService } from '@test/factories/services';
import { createFormValues, type FormInput } from '@test/service-form';

import { listInsecureOrigins } from '../connection-test/connection-settings';
import { createSavedFormValues, readConnectionSettings } from './form-values';

function readSettings(input: FormInput, type: ServiceType = 'radarr') {
  return readConnectionSettings(type, createFormValues(type, input));
}

test('keeps only the trimmed key when the authKind is apiKey', () => {
  expect(readSettings({ credentials: { apiKey: ' key\n' } }).secrets.credentials).toEqual({ apiKey: 'key' });
});

test('never trims a password', () => {
  const { secrets } = readSettings({ credentials: { password: ' pä$$ ' } }, 'jellyfin');

  expect(secrets.credentials.password).toBe(' pä$$ ');
});

test('turns the credentials in an address into proxy credentials', () => {
  expect(readSettings({ remote: 'https://user:pass@example.com' })).toMatchObject({
    addresses: { remote: { url: 'https://example.com' } },
    secrets: { proxyCredentials: { username: 'user', password: 'pass' } },
  });
});

test.each([
  ['https://nas.local/radarr', 'ab12'],
  ['https://nas.local:8443', undefined],
  ['https://other.local', undefined],
])('gives %s the fingerprint %s after approval at https://nas.local', (local, expectedFingerprint) => {
  const { addresses } = readSettings({ local, localPin: { origin: 'https://nas.local', fingerprint: 'ab12' } });

  expect(addresses.local?.fingerprint).toBe(expectedFingerprint);
});

test.each([
  ['http://example.com/radarr', ['http://example.com']],
  ['https://example.com', []],
  ['http://100.101.102.103', []],
])('%s needs confirmation for %j', (remote, expectedOrigins) => {
  expect(listInsecureOrigins(readSettings({ remote }))).toEqual(expectedOrigins);
});

test('keeps a saved base path that has the name of a page', () => {
  const service = { ...createService('sonarr'), addresses: { remote: { url: 'https://example.com/series' } } };

  const { addresses } = readConnectionSettings('sonarr', createSavedFormValues(service, { credentials: {} }));

  expect(addresses.remote?.url).toBe('https://example.com/series');
});
