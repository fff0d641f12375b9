import { createTimelineRows } from './timeline-rows';

const january = { takenOn: '2027-01-01' };
const december = { takenOn: '2026-12-31' };

test('splits a month into rows of the column count', () => {
  expect(createTimelineRows([january, january, january], 2)).toMatchObject([
    { firstDay: '2027-01-01' },
    { photos: [january, january] },
    { photos: [january] },
  ]);
});

test('gives a month one heading when time zones interleave it with the next', () => {
  expect(createTimelineRows([january, december, january], 3)).toMatchObject([
    { firstDay: '2027-01-01' },
    { photos: [january, january] },
    { firstDay: '2026-12-01' },
    { photos: [december] },
  ]);
});
