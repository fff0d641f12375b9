import type { ImageReference } from '@media-control/services/model/image';
import type { Photo, PhotoLibrary } from '@media-control/services/model/photo-library';
import { formatISO } from 'date-fns/formatISO';
import { subDays } from 'date-fns/subDays';

import { CATALOG } from '../catalog/catalog';

/** Each city is also an album. */
const CITIES = ['Lisbon', 'Kyoto', 'Tromsø', 'Marrakesh'];
const PHOTOS_PER_CITY = Math.ceil(CATALOG.length / CITIES.length);
const DISK = { usedBytes: 1.34e12, totalBytes: 4e12 };

function createPhoto(slug: string, index: number, nowMs: number): Photo {
  const image: ImageReference = { kind: 'bundled', name: `backdrops/${slug}` };
  return {
    id: slug,
    fileName: `IMG_${4200 - index}.HEIC`,
    takenOn: formatISO(subDays(nowMs, index), { representation: 'date' }),
    city: CITIES[Math.floor(index / PHOTOS_PER_CITY)],
    aspectRatio: 16 / 9,
    isVideo: false,
    thumbnail: image,
    preview: image,
  };
}

/** The photos are the catalog's backdrops, one for each day. */
export function createPhotoLibrary(getNowMs: () => number): PhotoLibrary {
  const photos = CATALOG.map(({ slug }, index) => createPhoto(slug, index, getNowMs()));

  function listAlbumPhotos(albumId: string): Photo[] {
    return photos.filter(({ city }) => city === albumId);
  }

  return {
    listPhotos: async ({ albumId }) => ({ items: albumId === undefined ? photos : listAlbumPhotos(albumId) }),
    listAlbums: async () =>
      CITIES.map((city) => {
        const albumPhotos = listAlbumPhotos(city);
        return { id: city, name: city, itemCount: albumPhotos.length, cover: albumPhotos[0]?.preview };
      }),
    getStorage: async () => ({ ...DISK, photoCount: photos.length, videoCount: 0 }),
  };
}
