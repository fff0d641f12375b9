import type { ImageReference } from './image';

export interface Album {
  id: string;
  serviceId: string;
  artistId: string;
  artistName?: string;
  name: string;
  /** `YYYY-MM-DD` */
  releaseDate?: string;
  cover?: ImageReference;
  isMonitored: boolean;
  trackCount: number;
  fileCount: number;
}

export function isAlbumComplete({ trackCount, fileCount }: Album): boolean {
  return trackCount > 0 && fileCount >= trackCount;
}
