import type { MediaRequest } from '@media-control/services/model/request-manager';
import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import { createPlayableItem } from '@test/factories/media-server';
import {
  createCatalogRecord,
  createHistoryEvent,
  createLibraryRecord,
  createManagerRecord,
  createMediaRequest,
  createTitleRecords,
  createTitleDownload,
} from '@test/factories/title-records';

import type { TitleRecords } from '../records/title-records';
import { findTitleProgress } from './title-progress';

const NOW_MS = Date.parse('2027-01-09T12:00Z');
const MINUTE_AGO_MS = NOW_MS - millisecondsInMinute;
const HOUR_AGO_MS = NOW_MS - millisecondsInHour;
const WEEK_AGO_MS = NOW_MS - 7 * millisecondsInDay;

function findProgress(records: Partial<TitleRecords>) {
  return findTitleProgress(createTitleRecords(records), NOW_MS);
}

function createRequestedRecord(request: Partial<MediaRequest>) {
  return createCatalogRecord({
    requests: [createMediaRequest({ status: 'approved', createdAtMs: HOUR_AGO_MS, ...request })],
  });
}

function createImportedRecord(occurredAtMs: number) {
  return createManagerRecord({
    title: { fileStatus: 'complete' },
    history: [createHistoryEvent({ kind: 'imported', occurredAtMs })],
  });
}

test('a title that nobody has requested has no progress', () => {
  expect(findProgress({ catalogRecord: createCatalogRecord() })).toBeUndefined();
});

describe('requests', () => {
  test.each([
    ['pending', 'awaitingApproval'],
    ['approved', 'approved'],
    ['declined', 'declined'],
    ['failed', 'requestFailed'],
  ] as const)('request status %s gives %s', (status, expectedStatus) => {
    expect(findProgress({ catalogRecord: createRequestedRecord({ status }) })?.status).toBe(expectedStatus);
  });

  test('an old declined request is ignored once the title is in the library', () => {
    const catalogRecord = createRequestedRecord({ status: 'declined', createdAtMs: WEEK_AGO_MS });

    expect(findProgress({ catalogRecord, libraryRecords: [createLibraryRecord()] })).toBeUndefined();
  });

  test('a request that stays approved after its film has arrived is ignored', () => {
    const catalogRecord = createRequestedRecord({ createdAtMs: WEEK_AGO_MS });

    expect(findProgress({ catalogRecord, libraryRecords: [createLibraryRecord()] })).toBeUndefined();
  });

  test('an earlier file does not satisfy a 4K request', () => {
    const catalogRecord = createRequestedRecord({ is4k: true });

    expect(findProgress({ catalogRecord, managerRecords: [createImportedRecord(WEEK_AGO_MS)] })?.status).toBe(
      'approved',
    );
  });
});

describe('searches', () => {
  test.each([
    ['missing', true, 'searching'],
    ['unreleased', true, 'unreleased'],
    ['missing', false, undefined],
    ['partial', true, undefined],
  ] as const)('fileStatus %s with isMonitored %s gives %s', (fileStatus, isMonitored, expectedStatus) => {
    const managerRecords = [createManagerRecord({ title: { fileStatus, isMonitored } })];

    expect(findProgress({ managerRecords })?.status).toBe(expectedStatus);
  });

  test.each([
    ['loading', 'approved'],
    ['failed', 'queueUnknown'],
  ] as const)('a missing title with queueStatus %s gives %s', (queueStatus, expectedStatus) => {
    const managerRecords = [createManagerRecord({ queueStatus })];

    expect(findProgress({ managerRecords })?.status).toBe(expectedStatus);
  });

  test('a series with some files is searching while a requested season has none', () => {
    const catalogRecord = createRequestedRecord({ mediaType: 'tv', seasons: [2] });
    const managerRecords = [createManagerRecord({ title: { fileStatus: 'partial' } })];

    expect(findProgress({ catalogRecord, managerRecords })?.status).toBe('searching');
  });

  test.each([
    [NOW_MS, 'searching'],
    [MINUTE_AGO_MS, undefined],
  ])('a search for an upgrade with searchStartedAtMs %d gives %s', (searchStartedAtMs, expectedStatus) => {
    const managerRecords = [{ ...createImportedRecord(WEEK_AGO_MS), searchStartedAtMs }];

    expect(findProgress({ managerRecords })?.status).toBe(expectedStatus);
  });
});

describe('downloads', () => {
  test.each([
    ['downloading', 'downloading'],
    ['paused', 'paused'],
    ['stalled', 'stalled'],
    ['failed', 'downloadFailed'],
    ['seeding', 'importing'],
    ['importBlocked', 'importBlocked'],
  ] as const)('download state %s gives %s', (state, expectedStatus) => {
    const managerRecords = [createManagerRecord({ downloads: [createTitleDownload({ state })] })];

    expect(findProgress({ managerRecords })?.status).toBe(expectedStatus);
  });

  test('follows the active one of several downloads', () => {
    const downloads = [
      createTitleDownload({ state: 'queued' }),
      createTitleDownload({ id: 'active', state: 'downloading' }),
    ];

    expect(findProgress({ managerRecords: [createManagerRecord({ downloads })] })?.download?.id).toBe('active');
  });

  test('a new grab counts as queued before the queue lists it', () => {
    const history = [createHistoryEvent({ kind: 'grabbed', occurredAtMs: MINUTE_AGO_MS })];

    expect(findProgress({ managerRecords: [createManagerRecord({ history })] })?.status).toBe('queued');
  });

  test('the search resumes when an old grab has left the queue without an import', () => {
    const history = [createHistoryEvent({ kind: 'grabbed', occurredAtMs: HOUR_AGO_MS })];

    expect(findProgress({ managerRecords: [createManagerRecord({ history })] })?.status).toBe('searching');
  });

  test('a download is not attributed to the request for another season', () => {
    const catalogRecord = createRequestedRecord({ mediaType: 'tv', seasons: [3] });
    const downloads = [createTitleDownload({ episodes: [{ seasonNumber: 1, episodeNumber: 1 }] })];

    expect(findProgress({ catalogRecord, managerRecords: [createManagerRecord({ downloads })] })).toMatchObject({
      status: 'downloading',
      request: undefined,
    });
  });
});

describe('arrivals', () => {
  const managerRecords = [createImportedRecord(MINUTE_AGO_MS)];

  test('an import waits for the media server', () => {
    expect(findProgress({ managerRecords })?.status).toBe('scanning');
  });

  test('an import is ready once the media server has it', () => {
    expect(findProgress({ managerRecords, libraryRecords: [createLibraryRecord()] })?.status).toBe('ready');
  });

  test('an import is ready at once without a media server', () => {
    expect(findProgress({ managerRecords, mediaServers: [] })?.status).toBe('ready');
  });

  test('an episode waits while the media server has only other episodes', () => {
    const episodes = [{ seasonNumber: 1, episodeNumber: 2 }];
    const history = [createHistoryEvent({ kind: 'imported', occurredAtMs: MINUTE_AGO_MS, episodes })];
    const firstEpisode = createPlayableItem({ episode: { seasonNumber: 1, episodeNumber: 1, name: 'Pilot' } });

    const progress = findProgress({
      managerRecords: [createManagerRecord({ title: { fileStatus: 'complete' }, history })],
      libraryRecords: [{ ...createLibraryRecord(), episodes: [firstEpisode] }],
    });

    expect(progress?.status).toBe('scanning');
  });

  test('a request is ready without a manager once the media server has the title', () => {
    const libraryRecords = [createLibraryRecord({ addedAtMs: MINUTE_AGO_MS })];

    expect(findProgress({ catalogRecord: createRequestedRecord({}), managers: [], libraryRecords })?.status).toBe(
      'ready',
    );
  });

  test('a title that arrived a week ago has no progress', () => {
    const libraryRecords = [createLibraryRecord({ addedAtMs: WEEK_AGO_MS })];

    expect(findProgress({ managerRecords: [createImportedRecord(WEEK_AGO_MS)], libraryRecords })).toBeUndefined();
  });
});
