import type { CatalogSeason, RequestPermissions } from '@media-control/services/model/request-manager';
import type { MediaType } from '@media-control/services/model/title';

import {
  createCatalogRecord,
  createLibraryRecord,
  createManagerRecord,
  createTitleRecords,
} from '@test/factories/title-records';

import type { TitleRecords } from '../records/title-records';
import { listRequestActions } from './request-actions';

function listKinds(records: Partial<TitleRecords>, mediaType: MediaType = 'movie') {
  const titleRecords = createTitleRecords({ catalogRecord: createCatalogRecord(), ...records });
  return listRequestActions({ mediaType, tmdbId: 1 }, titleRecords).map(({ kind }) => kind);
}

function createPermissions({ canRequest = true, canRequest4k = false }): RequestPermissions {
  return {
    userId: '1',
    canRequest: { movie: canRequest, tv: canRequest },
    canRequest4k: { movie: canRequest4k, tv: canRequest4k },
    canSelectTarget: false,
    canManageRequests: false,
  };
}

test('offers to request a film that nobody has requested', () => {
  expect(listKinds({})).toEqual(['request']);
});

test.each<[string, Partial<TitleRecords>]>([
  ['is already requested', { catalogRecord: createCatalogRecord({ availability: 'pending' }) }],
  ['is in the library', { libraryRecords: [createLibraryRecord()] }],
  ['a manager monitors', { managerRecords: [createManagerRecord()] }],
  ['the user may not request', { requestPermissions: createPermissions({ canRequest: false }) }],
])('offers no request for a film that %s', (_description, records) => {
  expect(listKinds(records)).toEqual([]);
});

test('offers 4K for an available film when permitted', () => {
  const catalogRecord = createCatalogRecord({ availability: 'available' });

  expect(listKinds({ catalogRecord, requestPermissions: createPermissions({ canRequest4k: true }) })).toEqual([
    'request4k',
  ]);
});

test('offers no 4K for a blocklisted film', () => {
  const catalogRecord = createCatalogRecord({ availability: 'blocklisted' });

  expect(listKinds({ catalogRecord, requestPermissions: createPermissions({ canRequest4k: true }) })).toEqual([]);
});

test('offers more seasons of a partly available series', () => {
  const seasons: CatalogSeason[] = [
    { seasonNumber: 2, episodeCount: 8, availability: 'notRequested', availability4k: 'notRequested' },
  ];
  const catalogRecord = createCatalogRecord({ mediaType: 'tv', availability: 'partlyAvailable', seasons });

  expect(listKinds({ catalogRecord }, 'tv')).toEqual(['requestSeasons']);
});

test('offers to add the title without a request manager', () => {
  expect(listKinds({ requestManager: undefined })).toEqual(['add']);
});

test('does not offer to add a title that every manager holds', () => {
  expect(listKinds({ requestManager: undefined, managerRecords: [createManagerRecord()] })).toEqual([]);
});
