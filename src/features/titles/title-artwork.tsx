import type { ImageReference } from '@media-control/services/model/image';
import type { ComponentProps, ReactNode } from 'react';

import { useImageSource } from '@/connections/image-source';
import { Artwork } from '@/ui/components/media/artwork';

interface TitleArtworkProps extends Omit<ComponentProps<typeof Artwork>, 'source'> {
  image: ImageReference | undefined;
}

export function TitleArtwork({ image, ...artworkProps }: TitleArtworkProps): ReactNode {
  return <Artwork {...artworkProps} source={useImageSource(image)} />;
}
