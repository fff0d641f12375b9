import { calibreDefinition } from '@media-control/services/adapters/calibre/definition';
import type { Adapter } from '@media-control/services/model/service-definition';
import { invariant } from 'es-toolkit/util/invariant';

import { createNodeAdapter, createNodeHttpClient } from '@dev/node/node-adapter';

import { createServerGroup } from './server-group';
import { CALIBRE_CREDENTIALS, startCalibre } from './start-calibre';

const libraryId = 'Home_Library';

describe.each(['auto', 'basic'] as const)('with auth mode %s', (authMode) => {
  const { addServer, stopServers } = createServerGroup();
  let url: string;
  let adapter: Adapter;

  beforeAll(async () => {
    ({ url } = await addServer(startCalibre(authMode)));
    adapter = createNodeAdapter(calibreDefinition, { url, credentials: CALIBRE_CREDENTIALS });
  });

  afterAll(stopServers);

  test('is recognised without a credential', async () => {
    expect(await calibreDefinition.probeIdentity(createNodeHttpClient({ url }))).toEqual({});
  });

  test.each([{ ...CALIBRE_CREDENTIALS, password: 'wrong' }, {}])('refuses the credentials %j', async (credentials) => {
    const refusedAdapter = createNodeAdapter(calibreDefinition, { url, credentials });

    await expect(refusedAdapter.testConnection()).rejects.toMatchObject({ kind: 'unauthorised' });
  });

  test('lists the libraries', async () => {
    expect(await adapter.bookLibrary?.listLibraries()).toEqual([{ id: libraryId, name: 'Home Library' }]);
  });

  test.each([
    [undefined, ['Winter Harbour', 'Salt and Smoke (Annotated)']],
    ['reed', ['Winter Harbour']],
    ['and smoke (', ['Salt and Smoke (Annotated)']],
    ['zebra', []],
  ])('lists the newest books first for the query %j', async (query, expectedTitles) => {
    const page = await adapter.bookLibrary?.listBooks({ libraryId, query });

    expect(page?.items.map(({ title }) => title)).toEqual(expectedTitles);
  });

  test('reads the details', async () => {
    expect(await adapter.bookLibrary?.getBook({ libraryId, bookId: '1' })).toMatchObject({
      author: 'Ines Varga',
      seriesName: 'Tidewater',
      genres: ['Mystery'],
      year: undefined,
    });
  });

  test('authorises the request for a cover', async () => {
    const book = await adapter.bookLibrary?.getBook({ libraryId, bookId: '1' });
    invariant(book?.cover?.kind === 'service', 'Expected a cover of kind service');
    const { path } = book.cover;

    const response = await fetch(url + path, {
      headers: { authorization: String(adapter.getImageAuthorization?.(path)) },
    });

    expect(response.headers.get('content-type')).toBe('image/jpeg');
  });
});
