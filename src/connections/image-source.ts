import type { HttpHeaders } from '@media-control/services/http/http-transport';
import type { ImageReference } from '@media-control/services/model/image';

import { getSampleImage } from '@/sample/sample-images';

import type { RuntimeState } from './runtime';
import { useRuntimeState } from './runtime-context';

/** An expo-image source. */
export type ImageSource = number | { uri: string; headers?: HttpHeaders; cacheKey?: string };

function selectServiceImageSource(state: RuntimeState, serviceId: string, path: string): ImageSource | undefined {
  const cacheKey = serviceId + path;
  const endpoint = state.connectionSnapshots[serviceId]?.mediaEndpoint;
  if (endpoint) {
    return { uri: endpoint.baseUrl + path, headers: endpoint.headers, cacheKey };
  }

  // Without a route the image can only come from the cache, which still needs a URI. A cache miss sends no secret.
  const addresses = state.services.find(({ id }) => id === serviceId)?.addresses;
  const address = addresses?.local ?? addresses?.remote;
  return address && { uri: address.url + path, cacheKey };
}

export function selectImageSource(state: RuntimeState, image: ImageReference): ImageSource | undefined {
  switch (image.kind) {
    case 'service':
      return selectServiceImageSource(state, image.serviceId, image.path);
    case 'public':
      return { uri: image.url };
    case 'bundled':
      return getSampleImage(image.name);
  }
}

/** Resolves `image` on its service's active route. */
export function useImageSource(image: ImageReference | undefined): ImageSource | undefined {
  const source = useRuntimeState((state) => image && selectImageSource(state, image));
  // Selected separately, because a selector's result may not contain a new headers object on every call.
  const authorization = useRuntimeState(({ connectionSnapshots }) =>
    image?.kind === 'service'
      ? connectionSnapshots[image.serviceId]?.mediaEndpoint?.getImageAuthorization?.(image.path)
      : undefined,
  );
  return typeof source === 'object' && authorization !== undefined
    ? { ...source, headers: { authorization, ...source.headers } }
    : source;
}
