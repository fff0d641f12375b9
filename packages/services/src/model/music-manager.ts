import type { Album } from './album';
import type { ImageReference } from './image';
import type { DateRange, QualityProfile, RootFolder } from './library-manager';

/** An artist as the metadata source describes them. */
export interface LookupArtist {
  musicBrainzId: string;
  name: string;
  /** Distinguishes artists of the same name. */
  disambiguation?: string;
  genres: string[];
  portrait?: ImageReference;
}

export interface Artist extends LookupArtist {
  id: string;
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

export const ALBUM_SELECTIONS = ['all', 'latest', 'future'] as const;

export interface ArtistAddChoices {
  qualityProfiles: QualityProfile[];
  rootFolders: (RootFolder & { defaultQualityProfileId: number })[];
}

export interface ArtistAddOptions {
  rootFolderPath: string;
  qualityProfileId: number;
  /** Albums that are announced later are monitored with every selection. */
  monitoredAlbums: (typeof ALBUM_SELECTIONS)[number];
}

export interface MusicManager {
  listArtists(): Promise<Artist[]>;
  /** Searches the metadata source. The result can include artists of the library. */
  lookUpArtists(options: { query: string }): Promise<LookupArtist[]>;
  getAddChoices(): Promise<ArtistAddChoices>;
  /** Also starts a search for the monitored albums. */
  addArtist(addition: ArtistAddOptions & { artist: LookupArtist }): Promise<void>;
  listAlbums(options: { artistId: string }): Promise<Album[]>;
  /** The monitored albums whose release date is in `range`. */
  listScheduledAlbums(range: DateRange): Promise<Album[]>;
  setMonitored(change: { item: MusicItem; isMonitored: boolean }): Promise<void>;
  /** For an artist, covers the monitored albums. */
  startAutomaticSearch(item: MusicItem): Promise<void>;
}
