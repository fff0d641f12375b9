import { Image, type ImageProps, type ImageSource } from 'expo-image';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';

import { cacheImage } from './cache-image';
import { cachedImageKeys } from './cached-image-keys';

type KeyedSource = ImageSource & { uri: string; cacheKey: string };

function isKeyedSource(source: ImageProps['source']): source is KeyedSource {
  return typeof source === 'object' && source !== null && 'uri' in source && 'cacheKey' in source;
}

function KeyedImage({ source, onLoad, onError, ...imageProps }: ImageProps & { source: KeyedSource }): ReactNode {
  const { uri, cacheKey, headers = {} } = source;
  const [downloadedKey, setDownloadedKey] = useState<string>();
  const [evictedKey, setEvictedKey] = useState<string>();
  const canDownload = Object.keys(headers).length > 0 && cacheKey !== downloadedKey;
  const needsDownload = canDownload && (cacheKey === evictedKey || !cachedImageKeys.has(cacheKey));

  const downloadSource = useEffectEvent((signal: AbortSignal) => {
    cacheImage(cacheKey, { uri, headers }, signal)
      .then(() => {
        signal.throwIfAborted();
        setDownloadedKey(cacheKey);
      })
      .catch((error: unknown) => {
        if (!signal.aborted) {
          onError?.({ error: String(error) });
        }
      });
  });

  useEffect(() => {
    if (!needsDownload) {
      return;
    }
    const abortController = new AbortController();
    downloadSource(abortController.signal);
    return () => abortController.abort();
  }, [needsDownload, uri, cacheKey]);

  return (
    <Image
      {...imageProps}
      source={needsDownload ? null : { uri, cacheKey }}
      onLoad={(event) => {
        // A source gains its headers once its route is known, which must not hide a picture that is already shown.
        cachedImageKeys.add(cacheKey);
        onLoad?.(event);
      }}
      onError={canDownload ? () => setEvictedKey(cacheKey) : onError}
    />
  );
}

/**
 * expo-image for iOS, where SDWebImage would carry a source's headers to the target of any redirect.
 * A source with headers is downloaded into the cache under its `cacheKey`, and the native view never receives them.
 */
export function AuthenticatedImage({ source, ...imageProps }: ImageProps): ReactNode {
  return isKeyedSource(source) ? (
    <KeyedImage {...imageProps} source={source} />
  ) : (
    <Image {...imageProps} source={source} />
  );
}
