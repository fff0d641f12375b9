import { connectFakeServer } from '@test/adapters/connect-fake-server';
import { createFakeAudiobookshelf } from '@test/fakes/books/fake-audiobookshelf';

import { audiobookshelfDefinition } from './definition';

test('names the cause when a proxy needs the Authorization header', async () => {
  const { adapter } = connectFakeServer(audiobookshelfDefinition, createFakeAudiobookshelf(), {
    proxyHeaders: { authorization: 'Basic YTpi' },
  });

  await expect(adapter.testConnection()).rejects.toMatchObject({ details: { reason: 'authorizationHeaderInUse' } });
});

test('resets the ebook progress of a book that is marked as not started', async () => {
  const { adapter, requests } = connectFakeServer(audiobookshelfDefinition, createFakeAudiobookshelf());

  await adapter.bookLibrary?.setFinished?.({ bookId: '1', isFinished: false });

  expect(requests).toMatchObject([{ method: 'PATCH', body: JSON.stringify({ isFinished: false, ebookProgress: 0 }) }]);
});
