import ArrowDown from 'lucide-react-native/icons/arrow-down';
import Check from 'lucide-react-native/icons/check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Clock from 'lucide-react-native/icons/clock';
import Pause from 'lucide-react-native/icons/pause';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import { expandIndexedTitle, type IndexedTitle } from '@/connections/title-index/indexed-title';
import type { LibrarySortOrder } from '@/database/settings';
import { TitlePosterCard } from '@/features/titles/title-poster-card';
import type { I18n } from '@/i18n/create-i18n';
import { joinDetails } from '@/i18n/join-details';
import { useI18n } from '@/i18n/use-i18n';
import type { CardBadge } from '@/ui/components/media/corner-badge';

import type { CardState, CardStatus } from './card-state';

const BADGES: Record<CardStatus, CardBadge> = {
  downloading: { icon: ArrowDown, tone: 'accent' },
  importing: { icon: ArrowDown, tone: 'accent' },
  blocked: { icon: TriangleAlert, tone: 'warning' },
  paused: { icon: Pause, tone: 'neutral' },
  queued: { icon: ArrowDown, tone: 'neutral' },
  missing: { icon: CircleDashed, tone: 'warning' },
  partial: { icon: CircleDashed, tone: 'warning' },
  unreleased: { icon: Clock, tone: 'neutral' },
  watched: { icon: Check, tone: 'success' },
};

/** Shows the value by which the grid is sorted, or else the year. */
function formatDetail({ year, rating, sizeBytes }: IndexedTitle, sortOrder: LibrarySortOrder, i18n: I18n): string {
  if (sortOrder === 'rating' && rating !== undefined) {
    return joinDetails([
      year,
      `★ ${i18n.formatNumber(rating, { minimumFractionDigits: 1, maximumFractionDigits: 1 })}`,
    ]);
  }
  return joinDetails([year, sortOrder === 'size' && sizeBytes > 0 ? i18n.formatBytes(sizeBytes) : undefined]);
}

interface LibraryCardProps extends CardState {
  title: IndexedTitle;
  sortOrder: LibrarySortOrder;
}

export function LibraryCard({ title, status, progress, sortOrder }: LibraryCardProps): ReactNode {
  const i18n = useI18n();
  const expandedTitle = expandIndexedTitle(title);

  if (status === undefined || status === 'watched') {
    const badge = status && { ...BADGES.watched, label: i18n.formatMessage('library.status.watched') };
    return <TitlePosterCard title={expandedTitle} subtitle={formatDetail(title, sortOrder, i18n)} badge={badge} />;
  }

  const subtitle = joinDetails([
    i18n.formatMessage(`library.status.${status}`),
    progress === undefined ? title.year : i18n.formatPercent(progress),
  ]);
  return <TitlePosterCard title={expandedTitle} subtitle={subtitle} badge={BADGES[status]} />;
}
