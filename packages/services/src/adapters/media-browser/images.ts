import type { ImageReference } from '../../model/image';
import { MAX_WIDTHS_PX } from '../media-server/limits';
import type { Person, TitleItem, VideoItem } from './schemas';

const JPEG_QUALITY = 90;

interface ImageCandidate {
  itemId: string | undefined;
  type: 'Primary' | 'Backdrop' | 'Thumb';
  /** Undefined when the item has no such image. It changes with the image, so a cached copy is never stale. */
  tag: string | undefined;
}

/** Returns the first of `candidates` that exists. */
function selectImage(serviceId: string, maxWidthPx: number, candidates: ImageCandidate[]): ImageReference | undefined {
  for (const { itemId, type, tag } of candidates) {
    if (itemId !== undefined && tag !== undefined) {
      const query = `maxWidth=${maxWidthPx}&quality=${JPEG_QUALITY}&tag=${encodeURIComponent(tag)}`;
      return { kind: 'service', serviceId, path: `/Items/${encodeURIComponent(itemId)}/Images/${type}?${query}` };
    }
  }
  return undefined;
}

export function getPoster(serviceId: string, item: TitleItem): ImageReference | undefined {
  return selectImage(serviceId, MAX_WIDTHS_PX.poster, [
    { itemId: item.Id, type: 'Primary', tag: item.ImageTags?.Primary },
  ]);
}

export function getBackdrop(serviceId: string, item: TitleItem): ImageReference | undefined {
  return selectImage(serviceId, MAX_WIDTHS_PX.backdrop, [
    { itemId: item.Id, type: 'Backdrop', tag: item.BackdropImageTags?.[0] },
    { itemId: item.Id, type: 'Thumb', tag: item.ImageTags?.Thumb },
  ]);
}

export function getPortrait(serviceId: string, person: Person): ImageReference | undefined {
  return selectImage(serviceId, MAX_WIDTHS_PX.portrait, [
    { itemId: person.Id, type: 'Primary', tag: person.PrimaryImageTag },
  ]);
}

/** An episode's primary image is a 16:9 still. That of a film or a series is a poster, so it comes last. */
export function getThumbnail(serviceId: string, item: VideoItem): ImageReference | undefined {
  if (item.Type === 'Episode') {
    return selectImage(serviceId, MAX_WIDTHS_PX.thumbnail, [
      { itemId: item.Id, type: 'Primary', tag: item.ImageTags?.Primary },
      { itemId: item.ParentThumbItemId, type: 'Thumb', tag: item.ParentThumbImageTag },
      { itemId: item.ParentBackdropItemId, type: 'Backdrop', tag: item.ParentBackdropImageTags?.[0] },
      { itemId: item.SeriesId, type: 'Primary', tag: item.SeriesPrimaryImageTag },
    ]);
  }
  return selectImage(serviceId, MAX_WIDTHS_PX.thumbnail, [
    { itemId: item.Id, type: 'Thumb', tag: item.ImageTags?.Thumb },
    { itemId: item.Id, type: 'Backdrop', tag: item.BackdropImageTags?.[0] },
    { itemId: item.Id, type: 'Primary', tag: item.ImageTags?.Primary },
  ]);
}
