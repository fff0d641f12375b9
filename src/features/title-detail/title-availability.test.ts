import {
  createCatalogRecord,
  createLibraryRecord,
  createManagerRecord,
  createTitleRecords,
} from '@test/factories/title-records';

import type { TitleRecords } from './records/title-records';
import { getAvailability, type StoredAvailability } from './title-availability';

const partlyAvailableRecord = createCatalogRecord({ availability: 'partlyAvailable' });
const completeRecord = createManagerRecord({ title: { fileStatus: 'complete' } });

test.each<[string, StoredAvailability | undefined, Partial<TitleRecords>]>([
  ['only the catalogue knows', undefined, { catalogRecord: createCatalogRecord() }],
  ['a media server holds', 'available', { libraryRecords: [createLibraryRecord()] }],
  ['a manager holds without a file', 'missing', { managerRecords: [createManagerRecord()] }],
  ['the request manager reports in part', 'partlyAvailable', { catalogRecord: partlyAvailableRecord }],
  ['has every aired episode', 'available', { catalogRecord: partlyAvailableRecord, managerRecords: [completeRecord] }],
])('a title that %s is %s', (_description, expectedAvailability, records) => {
  expect(getAvailability(createTitleRecords(records))).toBe(expectedAvailability);
});
