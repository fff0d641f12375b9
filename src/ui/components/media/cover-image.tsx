import { focusManager } from '@tanstack/react-query';
import type { ImageProps, ImageSource } from 'expo-image';
import { type ReactNode, useEffect, useState } from 'react';

import { useNativeViews } from '../../native-views/native-views';
import { durationsMs } from '../../theme/tokens';

/** A remote image, or the module id of a bundled one. */
export type ArtworkSource = ImageSource | number;

interface CoverImageProps extends Pick<
  ImageProps,
  'allowDownscaling' | 'blurRadius' | 'contentFit' | 'contentPosition'
> {
  source: ArtworkSource | undefined;
  /** Shown when `source` is undefined or fails to load. */
  fallback: ReactNode;
}

const FILL_STYLE = { position: 'absolute', width: '100%', height: '100%' } as const;

/** An image that covers its parent. */
export function CoverImage({ source, fallback, ...imageProps }: CoverImageProps): ReactNode {
  const { Image } = useNativeViews();
  // A flag would carry the failure over to the next item of a recycled cell, and to another URI of the same image.
  const [failedRequestKey, setFailedRequestKey] = useState<string>();
  const { uri, headers, cacheKey }: ImageSource = typeof source === 'number' ? { uri: String(source) } : (source ?? {});
  // A source gains its headers once its service's route is known, and a server refuses it until then.
  const requestKey = JSON.stringify([uri, headers]);

  // A tab stays mounted for days, so a failed image is requested again when the app returns to the foreground.
  useEffect(() => {
    if (failedRequestKey === undefined) {
      return;
    }
    return focusManager.subscribe((isInForeground) => {
      if (isInForeground) {
        setFailedRequestKey(undefined);
      }
    });
  }, [failedRequestKey]);

  if (uri === undefined || requestKey === failedRequestKey) {
    return fallback;
  }
  return (
    <Image
      source={source}
      recyclingKey={cacheKey ?? uri}
      contentFit="cover"
      {...imageProps}
      cachePolicy="memory-disk"
      transition={durationsMs.short}
      onError={() => setFailedRequestKey(requestKey)}
      style={FILL_STYLE}
    />
  );
}
