import ArrowDown from 'lucide-react-native/icons/arrow-down';
import Check from 'lucide-react-native/icons/check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import Clock from 'lucide-react-native/icons/clock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import { expandIndexedTitle, type IndexedTitle } from '@/connections/title-index/indexed-title';
import type { LibrarySortOrder } from '@/database/settings';
import { TitlePosterCard } from '@/features/titles/title-poster-card';
import type { MessageId } from '@/i18n/catalog';
import type { I18n } from '@/i18n/create-i18n';
import { joinDetails } from '@/i18n/join-details';
import { useI18n } from '@/i18n/use-i18n';
import type { CardBadge } from '@/ui/components/media/corner-badge';

import type { CardState, CardStatus } from './card-state';

const STATUS_STYLES: Record<CardStatus, Pick<CardBadge, 'icon' | 'tone'> & { labelId: MessageId }> = {
  downloading: { icon: ArrowDown, tone: 'accent', labelId: 'library.status.downloading' },
  importing: { icon: ArrowDown, tone: 'accent', labelId: 'downloads.state.importing' },
  checking: { icon: ArrowDown, tone: 'accent', labelId: 'downloads.state.checking' },
  importBlocked: { icon: TriangleAlert, tone: 'warning', labelId: 'downloads.state.importBlocked' },
  stalled: { icon: TriangleAlert, tone: 'warning', labelId: 'downloads.state.stalled' },
  failed: { icon: TriangleAlert, tone: 'danger', labelId: 'downloads.state.failed' },
  paused: { icon: CirclePause, tone: 'neutral', labelId: 'downloads.state.paused' },
  queued: { icon: ArrowDown, tone: 'neutral', labelId: 'downloads.state.queued' },
  missing: { icon: CircleDashed, tone: 'warning', labelId: 'library.status.missing' },
  noFile: { icon: CircleDashed, tone: 'neutral', labelId: 'library.status.noFile' },
  partial: { icon: CircleDashed, tone: 'warning', labelId: 'library.status.partial' },
  unreleased: { icon: Clock, tone: 'neutral', labelId: 'library.status.unreleased' },
  watched: { icon: Check, tone: 'success', labelId: 'library.status.watched' },
};

/** Shows the value by which the grid is sorted, or else the year. */
function formatDetail({ year, rating, sizeBytes }: IndexedTitle, sortOrder: LibrarySortOrder, i18n: I18n): string {
  if (sortOrder === 'rating' && rating !== undefined) {
    return joinDetails([year, `★ ${i18n.formatRating(rating)}`]);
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
  const detail = formatDetail(title, sortOrder, i18n);
  if (status === undefined) {
    return <TitlePosterCard title={expandedTitle} subtitle={detail} />;
  }

  const { labelId, ...badge } = STATUS_STYLES[status];
  const label = i18n.formatMessage(labelId);
  if (status === 'watched') {
    return <TitlePosterCard title={expandedTitle} subtitle={detail} badge={{ ...badge, label }} />;
  }

  const subtitle = joinDetails([label, progress === undefined ? undefined : i18n.formatPercent(progress)]);
  return <TitlePosterCard title={expandedTitle} subtitle={subtitle} badge={badge} />;
}
