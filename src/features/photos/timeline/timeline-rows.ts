import { range } from 'es-toolkit/math/range';

import type { PageOutline } from './page-outlines';

interface PhotoRange {
  /** The index of the first photo in the whole timeline. */
  startIndex: number;
  photoCount: number;
}

interface MonthRow extends PhotoRange {
  kind: 'month';
  firstDay: string;
}

export type TimelineRow = MonthRow | (PhotoRange & { kind: 'photos' });

function listMonths(outlines: PageOutline[]): MonthRow[] {
  const months: MonthRow[] = [];
  let startIndex = 0;
  for (const [month, photoCount] of outlines.flatMap(({ photoCountsByMonth }) => Object.entries(photoCountsByMonth))) {
    const firstDay = `${month}-01`;
    const previousMonth = months.at(-1);
    if (previousMonth?.firstDay === firstDay) {
      previousMonth.photoCount += photoCount;
    } else {
      months.push({ kind: 'month', firstDay, startIndex, photoCount });
    }
    startIndex += photoCount;
  }
  return months;
}

/** Returns a heading for each month, followed by rows of at most `columnCount` photos. */
export function createTimelineRows(outlines: PageOutline[], columnCount: number): TimelineRow[] {
  return listMonths(outlines).flatMap((month): TimelineRow[] => [
    month,
    ...range(0, month.photoCount, columnCount).map((offset) => ({
      kind: 'photos' as const,
      startIndex: month.startIndex + offset,
      photoCount: Math.min(columnCount, month.photoCount - offset),
    })),
  ]);
}
