import { Image, type ImageProps } from 'expo-image';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';

import { loadRemoteImage, type RemoteImage, remoteImageSchema } from './load-remote-image';

function BridgedImage({ image, ...props }: ImageProps & { image: RemoteImage }): ReactNode {
  const [objectUrl, setObjectUrl] = useState<string>();
  const loadImage = useEffectEvent(() => {
    loadRemoteImage(image).then(setObjectUrl, (error: unknown) => props.onError?.({ error: String(error) }));
  });

  // A source gains its headers once its service's route is known, possibly before the request without them has failed.
  const headersKey = JSON.stringify(image.headers);
  useEffect(() => {
    loadImage();
  }, [headersKey]);

  return <Image {...props} source={objectUrl} />;
}

/** An `<img>` cannot send headers, so a service's image is downloaded through the bridge. */
export function PreviewImage(imageProps: ImageProps): ReactNode {
  // A phone's screen reader skips an image without a label. A browser's needs an empty one.
  const props = { accessibilityLabel: '', ...imageProps };
  const image = remoteImageSchema.safeParse(props.source).data;
  return image === undefined ? <Image {...props} /> : <BridgedImage key={image.uri} {...props} image={image} />;
}
