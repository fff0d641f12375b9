import type { MediaRequest } from '@media-control/services/model/request-manager';
import type { ReactNode } from 'react';

import { describeRequestStatus } from '@/features/requests/request-status';
import { useRequestTitle } from '@/features/requests/use-request-title';
import { TitlePosterCard } from '@/features/titles/title-poster-card';
import { useI18n } from '@/i18n/use-i18n';
import { CardSkeleton } from '@/ui/components/media/card-skeletons';

export function RequestCard({ request }: { request: MediaRequest }): ReactNode {
  const { formatMessage } = useI18n();
  const { title, isLoading } = useRequestTitle(request);
  const status = describeRequestStatus(request.status, formatMessage);

  return isLoading ? (
    <CardSkeleton shape="poster" />
  ) : (
    <TitlePosterCard title={title} subtitle={status.label} badge={status} />
  );
}
