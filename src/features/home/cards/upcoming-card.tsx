import type { CalendarEntry } from '@media-control/services/model/library-manager';
import type { ReactNode } from 'react';

import { formatUpcomingDetails } from '@/features/calendar/entries/describe-entry';
import { TitlePosterCard } from '@/features/titles/title-poster-card';
import { useI18n } from '@/i18n/use-i18n';
import { useNowMs } from '@/ui/use-now-ms';

export function UpcomingCard({ entry }: { entry: CalendarEntry }): ReactNode {
  const i18n = useI18n();
  const nowMs = useNowMs();

  return <TitlePosterCard title={entry.title} subtitle={formatUpcomingDetails(entry, nowMs, i18n)} />;
}
