import { overrideResponse } from '@test/adapters/connect-fake-server';
import { connectHomeAssistant } from '@test/adapters/home-assistant';

import { homeAssistantDefinition } from './definition';

test('identifies the server by its manifest', async () => {
  expect(await homeAssistantDefinition.probeIdentity(connectHomeAssistant().http)).toEqual({});
});

test.each([
  ['another web app', 200, { kind: 'invalidResponse' }],
  ['a banned address', 403, { details: { reason: 'addressBanned' } }],
])('fails the probe for %s', async (_description, status, expectedError) => {
  const { http } = connectHomeAssistant(
    {},
    { overrides: overrideResponse('/manifest.json', { name: 'Other' }, status) },
  );

  await expect(homeAssistantDefinition.probeIdentity(http)).rejects.toMatchObject(expectedError);
});

test('reports the version', async () => {
  expect(await connectHomeAssistant().adapter.testConnection()).toEqual({ version: '2026.10.1' });
});

test('reports a wrong token as unauthorised', async () => {
  const { adapter } = connectHomeAssistant({}, { credentials: { token: 'wrong' } });

  await expect(adapter.testConnection()).rejects.toMatchObject({ kind: 'unauthorised' });
});
