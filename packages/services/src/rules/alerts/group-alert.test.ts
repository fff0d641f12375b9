import { createImportAlert, createThresholdAlert } from '@test/factories/alerts';

import { groupAlert, GROUPING_WINDOW_MS } from './group-alert';

const FIRST_IMPORT = createImportAlert();
const SECOND_EPISODE = { seasonNumber: 2, episodeNumber: 2 };

test("adds an episode to its season's alert", () => {
  const secondImport = createImportAlert({ id: 'import-2', episodes: [SECOND_EPISODE] });

  expect(groupAlert(secondImport, [FIRST_IMPORT])).toEqual({
    kind: 'extended',
    alert: { ...FIRST_IMPORT, episodes: [...FIRST_IMPORT.episodes, SECOND_EPISODE] },
  });
});

test.each([
  ['another season', { episodes: [{ seasonNumber: 3, episodeNumber: 1 }] }],
  ['another series', { media: { mediaType: 'tv', tvdbId: 8 } as const }],
  ['a much later episode', { episodes: [SECOND_EPISODE], occurredAtMs: GROUPING_WINDOW_MS + 1 }],
])('raises a new alert for %s', (_title, overrides) => {
  expect(groupAlert(createImportAlert({ id: 'import-2', ...overrides }), [FIRST_IMPORT]).kind).toBe('new');
});

test('recognises an id however late it is repeated', () => {
  const delayedDuplicate = createImportAlert({ occurredAtMs: 10 * GROUPING_WINDOW_MS });

  expect(groupAlert(delayedDuplicate, [FIRST_IMPORT]).kind).toBe('duplicate');
});

test.each([
  ['app', 'duplicate'],
  ['companion', 'new'],
] as const)("after the companion's threshold alert, one from the %s is %s", (observer, expectedKind) => {
  expect(groupAlert(createThresholdAlert({ id: 'threshold-2', observer }), [createThresholdAlert()]).kind).toBe(
    expectedKind,
  );
});
