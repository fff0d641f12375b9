import { API_PATHS } from '@media-control/companion-protocol/paths';
import type { Permission } from '@media-control/companion-protocol/permissions';
import { MAX_BLOB_SIZE_BYTES } from '@media-control/services/model/sync-store';
import { createHttpSyncStore } from '@media-control/services/sync/http-sync-store';

import { createCompanionFixture } from '@test/companion/in-process-fixture';

async function connectStore(permissions: Permission[] = ['sync']) {
  const { http } = await (await createCompanionFixture()).addDevice(permissions);
  return { http, store: createHttpSyncStore(http, API_PATHS.syncBlob) };
}

test('returns a stored blob that is larger than the limit of the other routes', async () => {
  const { store } = await connectStore();
  const text = 'x'.repeat(100_000);

  await store.putBlob({ text });

  await expect(store.getBlob()).resolves.toMatchObject({ text });
});

test('refuses to create a blob over an existing one', async () => {
  const { store } = await connectStore();
  await store.putBlob({ text: 'first' });

  await expect(store.putBlob({ text: 'second' })).resolves.toBe('conflict');
});

test('accepts only one of two concurrent writes on the same revision', async () => {
  const { store } = await connectStore();
  await store.putBlob({ text: 'first' });
  const expectedRevision = (await store.getBlob())?.revision;

  const results = await Promise.all(['a', 'b'].map((text) => store.putBlob({ text, expectedRevision })));

  expect(results.sort()).toEqual(['conflict', 'stored']);
});

test('refuses a write without a precondition', async () => {
  const { http } = await connectStore();

  await expect(http.sendRequest({ method: 'PUT', path: API_PATHS.syncBlob, text: 'x' })).rejects.toMatchObject({
    details: { status: 400 },
  });
});

test('refuses a blob over the size limit', async () => {
  const { store } = await connectStore();

  await expect(store.putBlob({ text: 'x'.repeat(MAX_BLOB_SIZE_BYTES + 1) })).rejects.toMatchObject({
    details: { status: 413 },
  });
});

test.each(['GET', 'PUT'] as const)('%s requires the sync permission', async (method) => {
  const { http } = await connectStore(['view']);

  await expect(http.sendRequest({ method, path: API_PATHS.syncBlob })).rejects.toMatchObject({
    details: { status: 403 },
  });
});
