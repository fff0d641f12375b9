import type { ReactNode } from 'react';

import { ArtworkCard, type CardContentProps } from './artwork-card';
import { ArtworkProgress } from './artwork-progress';

interface BackdropCardProps extends CardContentProps {
  /** The watched fraction, from 0 to 1. */
  progress?: number;
}

/** A 16:9 card for a title to resume. */
export function BackdropCard({ progress, ...contentProps }: BackdropCardProps): ReactNode {
  return (
    <ArtworkCard shape="backdrop" {...contentProps}>
      {progress !== undefined && <ArtworkProgress label={contentProps.title} progress={progress} />}
    </ArtworkCard>
  );
}
