import { ServiceError } from '@media-control/services/http/service-error';
import { millisecondsInDay } from 'date-fns/constants';
import { range } from 'es-toolkit/math/range';

import { createTestI18n } from '@test/create-test-i18n';
import { createLibraryTitle } from '@test/factories/media-server';

import { formatSpotlightDetails, selectSpotlightTitles } from './spotlight-titles';

const i18n = createTestI18n();
const backdrop = { kind: 'bundled', name: 'backdrop' } as const;

test('selects the five newest titles', () => {
  const data = range(7).map((addedAtMs) => createLibraryTitle({ itemId: String(addedAtMs), addedAtMs, backdrop }));

  expect(selectSpotlightTitles([{ data }]).map(({ addedAtMs }) => addedAtMs)).toEqual([6, 5, 4, 3, 2]);
});

test('leaves out a title without a backdrop', () => {
  expect(selectSpotlightTitles([{ data: [createLibraryTitle()] }])).toEqual([]);
});

test('leaves out the cached titles of an offline server', () => {
  const error = new ServiceError('unreachable', 'Connection refused');

  expect(selectSpotlightTitles([{ data: [createLibraryTitle({ backdrop })], error }])).toEqual([]);
});

test.each([
  [6, 'Just added · 2024 · Drama · 2\u00A0h 28\u00A0min'],
  [7, '2024 · Drama · 2\u00A0h 28\u00A0min'],
])('the details of a title added %i days ago are "%s"', (ageDays, expectedDetails) => {
  const title = createLibraryTitle({ addedAtMs: 0, year: 2024, genres: ['Drama', 'History'], runtimeMinutes: 148 });

  expect(formatSpotlightDetails(title, ageDays * millisecondsInDay, i18n)).toBe(expectedDetails);
});
