import { type Album, isAlbumComplete } from './album';
import type { CalendarEntry } from './library-manager';

export interface AlbumCalendarEntry {
  kind: 'album';
  album: Album;
  /** `YYYY-MM-DD` */
  date: string;
  hasFile: boolean;
}

/** Anything that the calendar shows. */
export type ScheduledRelease = CalendarEntry | AlbumCalendarEntry;

export function listAlbumEntries(albums: Album[]): AlbumCalendarEntry[] {
  return albums.flatMap((album) =>
    album.releaseDate === undefined
      ? []
      : { kind: 'album', album, date: album.releaseDate, hasFile: isAlbumComplete(album) },
  );
}
