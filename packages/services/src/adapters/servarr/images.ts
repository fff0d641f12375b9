import type { ImageReference } from '../../model/image';
import type { ServarrApi } from './api';
import type { LibraryEntryResource, TitleResource } from './schemas';

// The largest resized fanart is 360 pixels high, too small for a full-width backdrop, so the original is used.
const COVER_VARIANTS = {
  poster: { fileName: 'poster-500.jpg', tmdbSize: 'w500' },
  fanart: { fileName: 'fanart.jpg', tmdbSize: 'w1280' },
};

type CoverType = keyof typeof COVER_VARIANTS;

/** Builds the path because `images[].url` requires the web login, whereas the API route accepts the key. */
export function getServiceImage(
  { serviceId, apiRoot }: ServarrApi,
  { id, images }: LibraryEntryResource,
  coverType: CoverType,
): ImageReference | undefined {
  if (!images.some((image) => image.coverType === coverType)) {
    return undefined;
  }
  return { kind: 'service', serviceId, path: `${apiRoot}/mediacover/${id}/${COVER_VARIANTS[coverType].fileName}` };
}

/** The server stores no cover for a title outside its library. */
export function getPublicImage({ images }: TitleResource, coverType: CoverType): ImageReference | undefined {
  const remoteUrl = images.find((image) => image.coverType === coverType)?.remoteUrl;
  if (remoteUrl === undefined) {
    return undefined;
  }
  return { kind: 'public', url: remoteUrl.replace('/t/p/original/', `/t/p/${COVER_VARIANTS[coverType].tmdbSize}/`) };
}
