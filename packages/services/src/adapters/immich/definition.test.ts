import { invariant } from 'es-toolkit/util/invariant';

import { connectFakeServer, type ConnectionOptions, overrideResponse } from '@test/adapters/connect-fake-server';
import { ALBUM_ID, createFakeImmich, type FakeImmichOptions, getAssetId } from '@test/fakes/fake-immich';

import { immichDefinition } from './definition';

function connectImmich(options: FakeImmichOptions & ConnectionOptions = {}) {
  const { adapter, http } = connectFakeServer(immichDefinition, createFakeImmich(options), options);
  invariant(adapter.photoLibrary, 'The adapter lacks capability photoLibrary');
  return { adapter, http, library: adapter.photoLibrary };
}

test('is recognised without a credential', async () => {
  expect(await immichDefinition.probeIdentity(connectImmich().http)).toEqual({});
});

test('reports the version', async () => {
  expect(await connectImmich().adapter.testConnection()).toEqual({ version: '4.0.1' });
});

test('reports a wrong key', async () => {
  const { adapter } = connectImmich({ credentials: { apiKey: 'wrong' } });

  await expect(adapter.testConnection()).rejects.toMatchObject({ kind: 'unauthorised' });
});

test('distinguishes a missing permission from a wrong key', async () => {
  const { library } = connectImmich({ overrides: overrideResponse('/api/server/storage', {}, 403) });

  await expect(library.getStorage()).rejects.toMatchObject({ kind: 'forbidden' });
});

test('maps a photo', async () => {
  const { items } = await connectImmich().library.listPhotos({});

  expect(items[0]).toMatchObject({
    takenOn: '2027-01-08',
    city: 'Porto',
    aspectRatio: 2,
    isVideo: false,
    preview: { path: `/api/assets/${getAssetId(0)}/thumbnail?size=preview` },
  });
});

test.each(['hidden', 'locked'])('leaves out a %s asset', async (visibility) => {
  const { items } = await connectImmich({ asset: { visibility } }).library.listPhotos({ albumId: ALBUM_ID });

  expect(items).toEqual([]);
});

describe.each([2, 4] as const)('version %i', (majorVersion) => {
  test('continues from the cursor to the last page', async () => {
    const { library } = connectImmich({ majorVersion, assetCount: 201 });
    const { nextCursor: cursor } = await library.listPhotos({});

    expect(await library.listPhotos({ cursor })).toMatchObject({
      items: [{ id: getAssetId(200) }],
      nextCursor: undefined,
    });
  });

  test("lists only an album's photos", async () => {
    const { items } = await connectImmich({ majorVersion }).library.listPhotos({ albumId: ALBUM_ID });

    expect(items).toHaveLength(2);
  });
});

test('lists the albums', async () => {
  expect(await connectImmich().library.listAlbums()).toMatchObject([{ id: ALBUM_ID, name: 'Coast', itemCount: 2 }]);
});

test('reads the storage figures', async () => {
  expect(await connectImmich().library.getStorage()).toEqual({
    photoCount: 5,
    videoCount: 0,
    usedBytes: 5e11,
    totalBytes: 2e12,
  });
});
