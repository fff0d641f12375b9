import type { StackSnapshot } from '@media-control/services/rules/doctor/snapshot';
import { invariant } from 'es-toolkit/util/invariant';

import type { Finding } from '@/database/schema/findings';
import {
  createFailedDownload,
  createManagerSnapshot,
  createMatchedQueueItem,
  createStackSnapshot,
  createStalledTorrent,
  getPastTimeMs,
  NOW_MS,
} from '@test/factories/doctor';

import { reconcileFindings } from './reconcile-findings';

const QUEUE = [createMatchedQueueItem()];
const STALLED = createStackSnapshot([createStalledTorrent()], QUEUE);
const STALLED_WITH_SEED = createStackSnapshot([createStalledTorrent({}, { seedCount: 1 })], QUEUE);
const PAUSED = createStackSnapshot([createStalledTorrent({ state: 'paused' })], QUEUE);
const EMPTY = createStackSnapshot([]);
const INDEXERS_FAILING = {
  clients: [],
  managers: [createManagerSnapshot([], { healthIssues: [{ kind: 'indexersFailing', message: 'Unavailable' }] })],
};

function reconcileSnapshot(snapshot: StackSnapshot, ...findings: Finding[]) {
  return reconcileFindings(findings, { snapshot, nowMs: NOW_MS, generateId: () => 'new' });
}

function createStoredFinding(overrides: Partial<Finding> = {}, snapshot = STALLED): Finding {
  const [finding] = reconcileSnapshot(snapshot);
  invariant(finding, 'snapshot has no problem');
  return JSON.parse(JSON.stringify({ ...finding, id: 'stored', ...overrides })) as Finding;
}

test('opens an unreviewed finding for a new problem', () => {
  expect(reconcileSnapshot(STALLED)).toMatchObject([{ status: 'open', isReviewed: false }]);
});

test('returns the same object for an unchanged problem', () => {
  const finding = createStoredFinding();

  expect(reconcileSnapshot(STALLED, finding)[0]).toBe(finding);
});

test('closes a finding whose cause has gone', () => {
  expect(reconcileSnapshot(PAUSED, createStoredFinding())).toEqual([]);
});

test('needs a new review when the steps change', () => {
  expect(reconcileSnapshot(STALLED_WITH_SEED, createStoredFinding({ isReviewed: true }))).toMatchObject([
    { id: 'stored', isReviewed: false },
  ]);
});

describe('with data that could not be read', () => {
  test.each([
    ['client', { ...STALLED, clients: [] }],
    ['manager', { ...STALLED, managers: [] }],
  ])('keeps a finding unchanged while its %s is offline', (_, snapshot) => {
    const finding = createStoredFinding();

    expect(reconcileSnapshot(snapshot, finding)).toEqual([finding]);
  });

  test('keeps a health finding when only the queue was read', () => {
    const managers = [createManagerSnapshot([], { healthIssues: undefined })];

    expect(reconcileSnapshot({ clients: [], managers }, createStoredFinding({}, INDEXERS_FAILING))).toHaveLength(1);
  });

  test('opens no second finding from the report of the manager alone', () => {
    const snapshot = createStackSnapshot(
      [createFailedDownload('missingFiles')],
      [createMatchedQueueItem({ state: 'failed' })],
    );

    expect(reconcileSnapshot({ ...snapshot, clients: [] }, createStoredFinding({}, snapshot))).toMatchObject([
      { id: 'stored' },
    ]);
  });
});

describe('a dismissed finding', () => {
  test.each([
    ['the problem continues', STALLED],
    ['a seed appears', STALLED_WITH_SEED],
    ['the download is paused', PAUSED],
  ])('stays dismissed when %s', (_, snapshot) => {
    expect(reconcileSnapshot(snapshot, createStoredFinding({ status: 'dismissed' }))).toMatchObject([
      { status: 'dismissed' },
    ]);
  });

  test.each([
    ['its download', STALLED],
    ['its shared cause', INDEXERS_FAILING],
  ])('is deleted with %s', (_, snapshot) => {
    expect(reconcileSnapshot(EMPTY, createStoredFinding({ status: 'dismissed' }, snapshot))).toEqual([]);
  });
});

describe('an applied finding', () => {
  test.each([
    [14, 'applied'],
    [15, 'open'],
  ])('whose problem remains after %i minutes is %s', (ageMinutes, status) => {
    const finding = createStoredFinding({ status: 'applied', statusChangedAtMs: getPastTimeMs(ageMinutes) });

    expect(reconcileSnapshot(STALLED, finding)).toMatchObject([{ status }]);
  });

  test('stays applied for a private torrent that was left to seed', () => {
    const downloads = [createStalledTorrent({}, { isPrivate: true })];
    const applied = { status: 'applied', statusChangedAtMs: getPastTimeMs(60) } as const;
    const finding = createStoredFinding(applied, createStackSnapshot(downloads, QUEUE));

    expect(reconcileSnapshot(createStackSnapshot(downloads), finding)).toMatchObject([{ status: 'applied' }]);
  });

  test('is deleted after a week', () => {
    const finding = createStoredFinding({ status: 'applied', statusChangedAtMs: getPastTimeMs(7 * 24 * 60) });

    expect(reconcileSnapshot(EMPTY, finding)).toEqual([]);
  });
});

test.each([
  [0, 0],
  [1, 1],
])('after a failure at step index %i, %i findings outlast the cause', (stepIndex, findingCount) => {
  const finding = createStoredFinding({
    status: 'failed',
    failure: { serviceId: 'manager-1', kind: 'timeout', stepIndex },
  });

  expect(reconcileSnapshot(EMPTY, finding)).toHaveLength(findingCount);
});
