import type { ImageReference } from '../../model/image';
import type { Photo, PhotoAlbum } from '../../model/photo-library';
import type { Album, Asset } from './schemas';

function createImage(serviceId: string, assetId: string, size: 'thumbnail' | 'preview'): ImageReference {
  return { kind: 'service', serviceId, path: `/api/assets/${encodeURIComponent(assetId)}/thumbnail?size=${size}` };
}

export function mapPhoto(serviceId: string, asset: Asset): Photo {
  const { id, width, height } = asset;
  return {
    id,
    fileName: asset.originalFileName,
    takenOn: asset.localDateTime.slice(0, 'YYYY-MM-DD'.length),
    city: asset.exifInfo?.city,
    aspectRatio: width === undefined || height === undefined ? undefined : width / height,
    isVideo: asset.type === 'VIDEO',
    thumbnail: createImage(serviceId, id, 'thumbnail'),
    preview: createImage(serviceId, id, 'preview'),
  };
}

export function mapAlbum(serviceId: string, { id, albumName, assetCount, albumThumbnailAssetId }: Album): PhotoAlbum {
  return {
    id,
    name: albumName,
    itemCount: assetCount,
    cover: albumThumbnailAssetId === undefined ? undefined : createImage(serviceId, albumThumbnailAssetId, 'preview'),
  };
}
