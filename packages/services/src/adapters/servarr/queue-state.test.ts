import * as fc from 'fast-check';

import { getDownloadState, getProgress, listProblemMessages } from './queue-state';
import { queueRecordSchema } from './schemas';

function createRecord(fields: Record<string, unknown>) {
  const defaults = { id: 1, size: 100, sizeleft: 0, trackedDownloadStatus: 'ok', trackedDownloadState: 'downloading' };
  return queueRecordSchema.parse({ ...defaults, ...fields });
}

describe('getDownloadState', () => {
  test.each([
    ['downloading', { status: 'downloading' }],
    ['paused', { status: 'paused' }],
    ['completed', { status: 'completed' }],
    ['queued', { status: 'delay' }],
    ['queued', { status: 'downloadClientUnavailable' }],
    ['queued', { status: 'addedInALaterVersion' }],
    ['importing', { status: 'completed', trackedDownloadState: 'importPending' }],
    ['importing', { status: 'completed', trackedDownloadState: 'importing', trackedDownloadStatus: 'warning' }],
    ['failed', { status: 'failed' }],
    ['failed', { status: 'completed', trackedDownloadState: 'failedPending', trackedDownloadStatus: 'error' }],
  ])('returns %s for %j', (expectedState, fields) => {
    expect(getDownloadState(createRecord(fields))).toBe(expectedState);
  });

  test.each([
    ['the importBlocked state', { status: 'completed', trackedDownloadState: 'importBlocked' }],
    ['a path warning', { status: 'completed', trackedDownloadStatus: 'warning' }],
    [
      'a rejected file',
      { status: 'completed', trackedDownloadState: 'importPending', trackedDownloadStatus: 'warning' },
    ],
    ['a client error after the download', { status: 'warning', errorMessage: 'Path matches base download directory' }],
  ])('recognises a blocked import from %s', (_, fields) => {
    expect(getDownloadState(createRecord(fields))).toBe('importBlocked');
  });

  test('reports an unfinished torrent without peers as downloading', () => {
    const record = createRecord({ status: 'warning', sizeleft: 60, errorMessage: 'stalled with no connections' });

    expect(getDownloadState(record)).toBe('downloading');
  });
});

describe('getProgress', () => {
  test.each([
    [0.75, { size: 100, sizeleft: 25 }],
    [0, { size: 0, sizeleft: 0 }],
    [0, { size: 100, sizeleft: undefined }],
  ])('returns %d for %j', (expectedProgress, fields) => {
    expect(getProgress(createRecord(fields))).toBe(expectedProgress);
  });

  test('stays between 0 and 1 for any sizes', async () => {
    await fc.assert(
      fc.property(fc.double(), fc.double(), (size, sizeleft) => {
        const progress = getProgress(createRecord({ size, sizeleft }));

        expect(progress).toBeGreaterThanOrEqual(0);
        expect(progress).toBeLessThanOrEqual(1);
      }),
    );
  });
});

describe('listProblemMessages', () => {
  test('lists the summary and each distinct reason, without file names', () => {
    const statusMessages = [
      { title: 'One or more episodes expected in this release were not imported', messages: [] },
      { title: 'Whorl.S01E01.mkv', messages: ['Not enough free space'] },
      { title: 'Whorl.S01E02.mkv', messages: ['Not enough free space', 'Sample'] },
    ];

    expect(listProblemMessages(createRecord({ statusMessages }))).toEqual([
      'One or more episodes expected in this release were not imported',
      'Not enough free space',
      'Sample',
    ]);
  });

  test("includes the report of the client's state", () => {
    const record = createRecord({ errorMessage: 'The download is missing files' });

    expect(listProblemMessages(record)).toEqual(['The download is missing files']);
  });
});
