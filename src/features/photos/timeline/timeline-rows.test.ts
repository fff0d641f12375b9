import type { PageOutline } from './page-outlines';
import { createTimelineRows } from './timeline-rows';

test('splits a month into rows of the column count', () => {
  expect(createTimelineRows([{ photoCountsByMonth: { '2027-01': 3 } }], 2)).toMatchObject([
    { firstDay: '2027-01-01' },
    { startIndex: 0, photoCount: 2 },
    { startIndex: 2, photoCount: 1 },
  ]);
});

test('continues a month across pages', () => {
  const outlines: PageOutline[] = [
    { photoCountsByMonth: { '2027-01': 1 } },
    { photoCountsByMonth: { '2027-01': 1, '2026-12': 1 } },
  ];

  expect(createTimelineRows(outlines, 3)).toMatchObject([
    { firstDay: '2027-01-01' },
    { startIndex: 0, photoCount: 2 },
    { firstDay: '2026-12-01' },
    { startIndex: 2, photoCount: 1 },
  ]);
});
