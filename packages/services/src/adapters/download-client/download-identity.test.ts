import { createDownload } from '@test/factories/downloads';

import { createListReconciler } from './download-identity';

test('returns the previous object for an unchanged item', () => {
  const reconcileList = createListReconciler();
  const download = createDownload();
  reconcileList([download]);

  expect(reconcileList([{ ...download }])[0]).toBe(download);
});

test('returns the new values of a changed item', () => {
  const reconcileList = createListReconciler();
  reconcileList([createDownload({ id: 'a1', progress: 0.4 })]);

  expect(reconcileList([createDownload({ id: 'a1', progress: 0.5 })])).toMatchObject([{ progress: 0.5 }]);
});

test('keeps the first of two items with the same id', () => {
  const downloads = [createDownload({ id: 'a1', state: 'queued' }), createDownload({ id: 'a1', state: 'completed' })];

  expect(createListReconciler()(downloads)).toMatchObject([{ state: 'queued' }]);
});
