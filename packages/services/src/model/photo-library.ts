import type { CursorPage, PageOptions } from './cursor-page';
import type { ImageReference } from './image';

export interface Photo {
  id: string;
  fileName: string;
  /** `YYYY-MM-DD`, in the time zone of the camera. */
  takenOn: string;
  city?: string;
  /** Width divided by height. */
  aspectRatio?: number;
  /** `thumbnail` and `preview` are then a frame of the video. */
  isVideo: boolean;
  thumbnail: ImageReference;
  /** Large enough to fill a screen. */
  preview: ImageReference;
}

export interface PhotoAlbum {
  id: string;
  name: string;
  itemCount: number;
  cover?: ImageReference;
}

export interface PhotoStorage {
  photoCount: number;
  videoCount: number;
  /** Of the whole disk that holds the library. */
  usedBytes: number;
  totalBytes: number;
}

export interface PhotoListOptions extends PageOptions {
  /** Absent for the timeline. */
  albumId?: string;
}

export interface PhotoLibrary {
  /** The newest photo is first. */
  listPhotos(options: PhotoListOptions): Promise<CursorPage<Photo>>;
  listAlbums(): Promise<PhotoAlbum[]>;
  getStorage(): Promise<PhotoStorage>;
}
