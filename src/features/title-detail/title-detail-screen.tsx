import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { useRefresh } from '@/connections/queries/use-refresh';
import { describeAvailability } from '@/features/requests/availability';
import { NotFoundScreen } from '@/features/shell/not-found-screen';
import { ManageButton } from '@/features/title-management/manage-button';
import { parseTitleLink, type TitleLink } from '@/features/titles/title-link';
import type { FormatMessage } from '@/i18n/catalog';
import { useI18n } from '@/i18n/use-i18n';
import type { BadgeProps } from '@/ui/components/status/badge';
import { ScreenHeader } from '@/ui/navigation/screen-header';
import { ScrollScreen } from '@/ui/navigation/scroll-screen';
import { useScrollThreshold } from '@/ui/navigation/use-scroll-threshold';

import { describeStatus } from './describe-status';
import { getAvailability } from './title-availability';
import { TitleContent } from './title-content';
import { TitleHero } from './title-hero';
import { TitlePlaceholder } from './title-placeholder';
import { type TitleDetail, useTitleDetail } from './use-title-detail';
import { useTitleLayout } from './use-title-layout';

/** The header becomes opaque once this much of the hero has scrolled away, just before the name reaches it. */
const OPAQUE_HEADER_HERO_FRACTION = 0.45;

function createStatusBadge({ progress, records }: TitleDetail, formatMessage: FormatMessage): BadgeProps | undefined {
  if (progress) {
    return describeStatus(progress.status, formatMessage);
  }
  const availability = getAvailability(records);
  return availability === 'missing'
    ? describeStatus(availability, formatMessage)
    : availability && describeAvailability(availability, formatMessage);
}

export function TitleDetailScreen(): ReactNode {
  const link = parseTitleLink(useLocalSearchParams());
  // A deep link can replace the parameters of the open screen, whose state holds the previous title's ids.
  return link ? <LinkedTitle key={JSON.stringify(link)} link={link} /> : <NotFoundScreen />;
}

function LinkedTitle({ link }: { link: TitleLink }): ReactNode {
  const detail = useTitleDetail(link);
  const { title, records } = detail;
  const { formatMessage } = useI18n();
  const { refreshQueries } = useRefresh();
  const { minHeroHeight } = useTitleLayout();
  const { isPastThreshold, onScroll } = useScrollThreshold(minHeroHeight * OPAQUE_HEADER_HERO_FRACTION);

  return (
    <>
      <ScreenHeader
        variant="overlay"
        title={title?.name ?? ''}
        isOpaque={isPastThreshold || !title}
        trailing={
          records.managerRecords.length > 0 && (
            <ManageButton records={records.managerRecords} variant={isPastThreshold ? 'surface' : 'artwork'} />
          )
        }
      />
      <ScrollScreen width="edgeToEdge" isUnderHeader onScroll={onScroll} onRefresh={refreshQueries}>
        {title ? (
          <>
            <TitleHero title={title} statusBadge={createStatusBadge(detail, formatMessage)} />
            <TitleContent {...detail} title={title} />
          </>
        ) : (
          <TitlePlaceholder {...detail} />
        )}
      </ScrollScreen>
    </>
  );
}
