import type { Photo } from '@media-control/services/model/photo-library';
import { chunk, groupBy } from 'es-toolkit';

export type TimelineRow<Item = Photo> =
  { kind: 'month'; key: string; firstDay: string } | { kind: 'photos'; key: string; photos: Item[] };

/** Returns a heading for each month, followed by its photos in rows of at most `columnCount`. */
export function createTimelineRows<Item extends Pick<Photo, 'takenOn'>>(
  photos: Item[],
  columnCount: number,
): TimelineRow<Item>[] {
  const photosByMonth = groupBy(photos, ({ takenOn }) => takenOn.slice(0, 'YYYY-MM'.length));

  return Object.entries(photosByMonth).flatMap(([month, monthPhotos]): TimelineRow<Item>[] => [
    { kind: 'month', key: month, firstDay: `${month}-01` },
    ...chunk(monthPhotos, columnCount).map((rowPhotos, index) => ({
      kind: 'photos' as const,
      key: `${month}/${index}`,
      photos: rowPhotos,
    })),
  ]);
}
