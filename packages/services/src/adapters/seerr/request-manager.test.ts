import { range } from 'es-toolkit/math/range';

import { overrideResponse } from '@test/adapters/connect-fake-server';
import {
  connectSeerr,
  createRequestResource,
  MEMBER_CREDENTIALS,
  PARTLY_AVAILABLE_SERIES,
  UNREQUESTED_MOVIE,
} from '@test/adapters/seerr';

// Both were made by the user of MEMBER_CREDENTIALS.
const APPROVED_REQUEST = { requestId: '5' };
const PENDING_REQUEST = { requestId: '7' };

describe('listRequests', () => {
  test('returns the newest requests up to the limit', async () => {
    const { requestManager } = connectSeerr();

    expect(await requestManager.listRequests({ limit: 4 })).toMatchObject([
      { id: '8' },
      { id: '7' },
      { id: '6', status: 'pending', requestedBy: 'Theo', requestedByUserId: '3' },
      { id: '5', status: 'approved', mediaType: 'tv', seasons: [3], serviceId: 'service-1' },
    ]);
  });

  test('returns every request of three pages once', async () => {
    const { requestManager, state } = connectSeerr();
    const ids = range(250, 0, -1);
    state.requests = state.requests
      .slice(-1)
      .flatMap((request) => ids.map((id) => ({ ...request, id, createdAtMs: id })));

    const requests = await requestManager.listRequests();

    expect(requests.map((request) => request.id)).toEqual(ids.map(String));
  });

  test('keeps a row with null fields, and leaves out one without media', async () => {
    const results = [
      createRequestResource({ id: 1, requestedBy: null, seasons: null, serverId: null }),
      createRequestResource({ id: 2, media: null }),
    ];
    const overrides = overrideResponse('/api/v1/request', { pageInfo: { results: 2 }, results });

    expect(await connectSeerr({ overrides }).requestManager.listRequests()).toMatchObject([{ id: '1', seasons: [] }]);
  });
});

test('countPendingRequests counts the requests that await approval', async () => {
  expect(await connectSeerr().requestManager.countPendingRequests()).toBe(3);
});

test('countPendingRequests is 0 for a user who may not approve requests', async () => {
  expect(await connectSeerr({ credentials: MEMBER_CREDENTIALS }).requestManager.countPendingRequests()).toBe(0);
});

test('countPendingRequests reuses the user that testConnection read', async () => {
  const { adapter, requestManager, requests } = connectSeerr();

  await adapter.testConnection();
  await requestManager.countPendingRequests();

  expect(requests.filter(({ url }) => url.endsWith('/auth/me'))).toHaveLength(1);
});

describe('createRequest', () => {
  test('stores the chosen server and profile', async () => {
    const { requestManager, state } = connectSeerr();

    const request = await requestManager.createRequest({ ...UNREQUESTED_MOVIE, serverId: 1, profileId: 1 });

    expect(request).toMatchObject({ ...UNREQUESTED_MOVIE, status: 'approved', serverId: 1 });
    expect(state.requests.at(-1)).toMatchObject({ qualityProfileId: 1 });
  });

  test("returns the server that Seerr stored when it ignores a member's choice", async () => {
    const { requestManager } = connectSeerr({ credentials: MEMBER_CREDENTIALS });

    expect(await requestManager.createRequest({ ...UNREQUESTED_MOVIE, serverId: 1 })).toMatchObject({ serverId: 0 });
  });

  test('requests every missing season by default', async () => {
    const { requestManager } = connectSeerr();

    expect(await requestManager.createRequest(PARTLY_AVAILABLE_SERIES)).toMatchObject({ seasons: [2] });
  });

  test('reports that no chosen season is left to request', async () => {
    const { requestManager } = connectSeerr();

    const creation = requestManager.createRequest({ ...PARTLY_AVAILABLE_SERIES, seasons: [1] });

    await expect(creation).rejects.toMatchObject({ kind: 'rejected', details: { reason: 'nothingToRequest' } });
  });

  test('reports a duplicate', async () => {
    const { requestManager } = connectSeerr();
    await requestManager.createRequest(UNREQUESTED_MOVIE);

    const creation = requestManager.createRequest(UNREQUESTED_MOVIE);

    await expect(creation).rejects.toMatchObject({ kind: 'rejected', details: { reason: 'duplicateRequest' } });
  });

  test('reports an exceeded quota', async () => {
    const { requestManager } = connectSeerr({
      credentials: { username: 'theo@example.com', password: 'theo-password' },
    });

    const creation = requestManager.createRequest(UNREQUESTED_MOVIE);

    await expect(creation).rejects.toMatchObject({ kind: 'forbidden', details: { reason: 'quotaExceeded' } });
  });

  test.each(['This media is blocklisted.', 'This media is blacklisted.'])(
    'reports the blocklist for "%s"',
    async (message) => {
      const { requestManager } = connectSeerr({ overrides: overrideResponse('/api/v1/request', { message }, 403) });

      const creation = requestManager.createRequest(UNREQUESTED_MOVIE);

      await expect(creation).rejects.toMatchObject({ kind: 'forbidden', details: { reason: 'blocklisted' } });
    },
  );

  test('reports a missing 4K permission as forbidden', async () => {
    const { requestManager } = connectSeerr({ credentials: MEMBER_CREDENTIALS });

    const creation = requestManager.createRequest({ ...UNREQUESTED_MOVIE, is4k: true });

    await expect(creation).rejects.toMatchObject({ kind: 'forbidden' });
  });
});

describe.each([
  ['approveRequest', 'approved'],
  ['declineRequest', 'declined'],
] as const)('%s', (methodName, status) => {
  test(`makes a pending request ${status}`, async () => {
    const { requestManager } = connectSeerr();

    await requestManager[methodName](PENDING_REQUEST);

    expect(await requestManager.listRequests()).toContainEqual(expect.objectContaining({ id: '7', status }));
  });

  test('reports a request that is no longer pending', async () => {
    const review = connectSeerr().requestManager[methodName](APPROVED_REQUEST);

    await expect(review).rejects.toMatchObject({ kind: 'rejected', details: { reason: 'requestNotPending' } });
  });

  test.each([
    [MEMBER_CREDENTIALS, 'forbidden'],
    [{ apiKey: 'wrong' }, 'unauthorised'],
  ])('reports the 403 for %j as %s', async (credentials, kind) => {
    const { requestManager } = connectSeerr({ credentials });

    await expect(requestManager[methodName](PENDING_REQUEST)).rejects.toMatchObject({ kind });
  });
});

describe('cancelRequest', () => {
  test("deletes a member's pending request", async () => {
    const { requestManager, state } = connectSeerr({ credentials: MEMBER_CREDENTIALS });

    await requestManager.cancelRequest(PENDING_REQUEST);

    expect(state.requests.map((request) => request.id)).not.toContain(7);
  });

  test("does not take the 401 for a member's approved request for a wrong credential", async () => {
    const { requestManager } = connectSeerr({ credentials: MEMBER_CREDENTIALS });

    const cancellation = requestManager.cancelRequest(APPROVED_REQUEST);

    await expect(cancellation).rejects.toMatchObject({ kind: 'rejected', details: { reason: 'requestNotPending' } });
  });
});
