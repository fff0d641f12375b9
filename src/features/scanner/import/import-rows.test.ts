import { createCandidate } from '@test/factories/discovery';

import { createImportRow, type ImportProgress, summariseRows } from './import-rows';

const candidate = createCandidate({ name: 'Radarr', url: 'http://192.168.1.20:7878' });
const progress: ImportProgress = { earlierServices: [], addedServices: [], outcomes: new Map() };

function createRadarr(url: string) {
  return { type: 'radarr', name: 'Radarr', addresses: { local: { url } } } as const;
}

test('marks a candidate whose address is saved as already added', () => {
  const earlierServices = [createRadarr('http://192.168.1.20:7878')];

  expect(createImportRow(candidate, { ...progress, earlierServices }).status).toBe('alreadyAdded');
});

test('offers a candidate when only another instance of its type is saved', () => {
  const earlierServices = [createRadarr('http://192.168.1.20:7879')];

  expect(createImportRow(candidate, { ...progress, earlierServices }).status).toBe('selectable');
});

test('marks a failed candidate as added once it is saved with a corrected address', () => {
  const addedServices = [createRadarr('http://nas.local:7878')];
  const outcomes = new Map([[candidate.containerName, { status: 'failed' } as const]]);

  expect(createImportRow(candidate, { ...progress, addedServices, outcomes }).status).toBe('added');
});

test('does not offer a candidate without an address', () => {
  expect(createImportRow(createCandidate({ url: undefined }), progress).status).toBe('noAddress');
});

test.each([
  { statuses: ['added', 'testing', 'failed'], phase: 'testing', count: 1 },
  { statuses: ['added', 'keyRefused', 'failed'], phase: 'unresolved', count: 2 },
  { statuses: ['added', 'selectable'], phase: 'added', count: 1 },
  { statuses: ['alreadyAdded'], phase: 'nothingNew', count: 0 },
] as const)('summarises $statuses as $phase', ({ statuses, ...expectedSummary }) => {
  expect(summariseRows(statuses.map((status) => ({ candidate, status })))).toEqual(expectedSummary);
});
