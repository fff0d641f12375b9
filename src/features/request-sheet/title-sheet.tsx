import type { Title } from '@media-control/services/model/title';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';

import type { ServiceResult } from '@/connections/queries/use-service-query';
import { ServiceErrorMessage } from '@/features/service-state/service-error-message';
import { TitleArtwork } from '@/features/titles/title-artwork';
import { useI18n } from '@/i18n/use-i18n';
import { StateMessage } from '@/ui/components/feedback/state-message';
import { ListSkeleton } from '@/ui/components/lists/list-skeleton';
import { Sheet } from '@/ui/navigation/sheet';
import { useDetailFormatter } from '@/ui/use-detail-formatter';

const POSTER_WIDTH = 44;

interface TitleSheetProps {
  heading: string;
  title: Title | undefined;
  footer?: ReactNode;
  children: ReactNode;
}

export function TitleSheet({ heading, title, footer, children }: TitleSheetProps): ReactNode {
  const formatDetails = useDetailFormatter();

  return (
    <Sheet
      title={heading}
      subtitle={title && formatDetails([title.name, title.year])}
      leading={<TitleArtwork shape="poster" image={title?.poster} width={POSTER_WIDTH} />}
      footer={footer}
    >
      {children}
    </Sheet>
  );
}

/** Takes the place of fields whose data is missing, because one of `results` failed, is loading or found nothing. */
export function FieldsPlaceholder({ results }: { results: ServiceResult<unknown>[] }): ReactNode {
  const { formatMessage } = useI18n();
  const failedResult = results.find(({ data, error }) => data === undefined && error);

  if (results.some(({ isLoading }) => isLoading)) {
    return <ListSkeleton rowCount={2} leading="none" />;
  }
  if (failedResult?.error) {
    return <ServiceErrorMessage service={failedResult.service} error={failedResult.error} layout="notice" />;
  }
  return (
    <StateMessage
      layout="card"
      icon={SearchX}
      title={formatMessage('title.notFound.title')}
      message={formatMessage('title.notFound.message')}
    />
  );
}
