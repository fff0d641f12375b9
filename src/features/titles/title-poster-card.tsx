import type { Title } from '@media-control/services/model/title';
import type { ReactNode } from 'react';

import { useImageSource } from '@/connections/image-source';
import type { CardBadge } from '@/ui/components/media/corner-badge';
import { PosterCard } from '@/ui/components/media/poster-card';

import { useOpenTitle } from './use-open-title';

interface TitlePosterCardProps {
  title: Title;
  /** Defaults to the year. */
  subtitle?: string;
  badge?: CardBadge;
}

/** A poster that opens Title Detail. */
export function TitlePosterCard({ title, subtitle, badge }: TitlePosterCardProps): ReactNode {
  const openTitle = useOpenTitle();
  const source = useImageSource(title.poster);

  return (
    <PosterCard
      source={source}
      title={title.name}
      subtitle={subtitle ?? title.year?.toString()}
      badge={badge}
      onPress={() => openTitle(title)}
    />
  );
}
