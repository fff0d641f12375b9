import { resolveLayout } from './resolve-layout';

const CALENDAR = { id: 'calendar', isVisible: true };
const STATS = { id: 'stats', isVisible: true };
const HIDDEN_STATS = { id: 'stats', isVisible: false };

test('applies the stored order and switches', () => {
  expect(resolveLayout([CALENDAR, STATS], [HIDDEN_STATS, CALENDAR])).toEqual([HIDDEN_STATS, CALENDAR]);
});

test('appends an item that is not stored', () => {
  expect(resolveLayout([CALENDAR, STATS], [STATS])).toEqual([STATS, CALENDAR]);
});

test('ignores a stored id that this version does not know', () => {
  expect(resolveLayout([CALENDAR], [STATS])).toEqual([CALENDAR]);
});
