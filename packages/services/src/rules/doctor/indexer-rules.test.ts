import { createManagerSnapshot } from '@test/factories/doctor';

import type { IndexerStatus } from '../../model/indexer-manager';
import { diagnoseStack } from './diagnose-stack';
import { canReassess } from './reassessment';
import type { ManagerSnapshot, StackSnapshot } from './snapshot';

const MANAGER_WITHOUT_INDEXERS: ManagerSnapshot = {
  ...createManagerSnapshot([]),
  healthIssues: [{ kind: 'indexersFailing', message: 'All indexers are unavailable' }],
};

function createSnapshot(statuses: IndexerStatus[], managers: ManagerSnapshot[] = []): StackSnapshot {
  const indexers = statuses.map((status, index) => ({
    id: String(index),
    name: `Indexer ${index}`,
    protocol: 'torrent' as const,
    status,
  }));
  return { clients: [], managers, indexerManagers: [{ serviceId: 'prowlarr', indexers }] };
}

test('names every failing indexer in one diagnosis', () => {
  expect(diagnoseStack(createSnapshot(['failing', 'healthy', 'failing']))).toMatchObject([
    { cause: 'indexerDown', evidence: { messages: ['Indexer 0', 'Indexer 2'] } },
  ]);
});

test('ignores disabled and untested indexers', () => {
  expect(diagnoseStack(createSnapshot(['disabled', 'untested']))).toEqual([]);
});

test('reports a complete outage once, although a manager reports it too', () => {
  const snapshot = createSnapshot(['failing', 'disabled'], [MANAGER_WITHOUT_INDEXERS]);

  expect(diagnoseStack(snapshot)).toMatchObject([{ cause: 'indexerDown' }]);
});

test("keeps a manager's report that the indexer manager does not explain", () => {
  const snapshot = createSnapshot(['healthy'], [MANAGER_WITHOUT_INDEXERS]);

  expect(diagnoseStack(snapshot)).toMatchObject([{ cause: 'indexersFailing' }]);
});

test.each([
  ['were read', createSnapshot(['healthy']), true],
  ['could not be read', { clients: [], managers: [] }, false],
])('canReassess when the indexers %s', (_, snapshot, expected) => {
  const diagnoses = diagnoseStack(createSnapshot(['failing']));

  expect(diagnoses.map((diagnosis) => canReassess(diagnosis, snapshot))).toEqual([expected]);
});
