import type { ReactNode } from 'react';

import { ArtworkCard, type CardContentProps } from './artwork-card';

/** A 2:3 card for a title to browse. */
export function PosterCard(props: CardContentProps): ReactNode {
  return <ArtworkCard shape="poster" {...props} />;
}
