import { omit } from 'es-toolkit/object/omit';
import type { ReactNode } from 'react';

import { describeAvailability } from '@/features/requests/availability';
import { TitlePosterCard } from '@/features/titles/title-poster-card';
import { joinDetails } from '@/i18n/join-details';
import { useI18n } from '@/i18n/use-i18n';
import { useIsNarrow } from '@/ui/theme/use-is-narrow';

import type { DiscoverTitle } from './discover-title';

export function DiscoverCard({ title }: { title: DiscoverTitle }): ReactNode {
  const { formatMessage } = useI18n();
  const badge = describeAvailability(title.availability, formatMessage);
  // A narrow grid's card has no room for both the year and a status.
  const year = useIsNarrow() && badge ? undefined : title.year;
  const subtitle = joinDetails([year, badge?.label ?? formatMessage(`mediaType.${title.mediaType}`)]);

  return <TitlePosterCard title={title} subtitle={subtitle} badge={badge && omit(badge, ['label'])} />;
}
