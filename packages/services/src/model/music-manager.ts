import type { Album } from './album';
import type { ImageReference } from './image';
import type { DateRange } from './library-manager';

export interface Artist {
  id: string;
  name: string;
  genres: string[];
  portrait?: ImageReference;
  isMonitored: boolean;
  albumCount: number;
  /** The tracks that have a file or belong to a monitored, released album. */
  trackCount: number;
  fileCount: number;
  sizeBytes: number;
}

export interface MusicItem {
  kind: 'artist' | 'album';
  id: string;
}

export interface MusicManager {
  listArtists(): Promise<Artist[]>;
  listAlbums(options: { artistId: string }): Promise<Album[]>;
  /** The monitored albums whose release date is in `range`. */
  listScheduledAlbums(range: DateRange): Promise<Album[]>;
  setMonitored(change: { item: MusicItem; isMonitored: boolean }): Promise<void>;
  /** For an artist, covers the monitored albums. */
  startAutomaticSearch(item: MusicItem): Promise<void>;
}
