import type { BookDetails } from '@media-control/services/model/book-library';
import { Redirect, useLocalSearchParams } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactNode } from 'react';

import { useImageSource } from '@/connections/image-source';
import { useRefresh } from '@/connections/queries/use-refresh';
import { useTargetQueries } from '@/connections/queries/use-service-query';
import { useService } from '@/connections/use-services';
import { ServiceBanner } from '@/features/service-state/service-banner';
import { ServiceErrorMessage } from '@/features/service-state/service-error-message';
import type { I18n } from '@/i18n/create-i18n';
import { joinDetails } from '@/i18n/join-details';
import { useI18n } from '@/i18n/use-i18n';
import { Columns } from '@/ui/components/layout/columns';
import { Text } from '@/ui/components/text';
import { CoverScreen } from '@/ui/navigation/cover-screen';
import { ScreenHeader } from '@/ui/navigation/screen-header';
import { ScrollScreen } from '@/ui/navigation/scroll-screen';

import { BookFacts } from './book-facts';
import { BookProgress } from './book-progress';
import { BookSkeleton } from './book-skeleton';
import { bookQuery } from './queries';

type BookParameters = Partial<Record<'serviceId' | 'libraryId' | 'bookId', string>>;

/** "2019 · 9 h 39 min" */
function describeBook({ year, durationSec, pageCount }: BookDetails, { formatMessage, formatDuration }: I18n): string {
  return joinDetails([
    year,
    durationSec === undefined ? undefined : formatDuration(durationSec),
    pageCount === undefined ? undefined : formatMessage('books.pageCount', { count: pageCount }),
  ]);
}

export function BookScreen(): ReactNode {
  const { serviceId, libraryId = '', bookId = '' } = useLocalSearchParams<BookParameters>();
  const i18n = useI18n();
  const { refreshQueries } = useRefresh();
  const service = useService(serviceId);
  const [result] = useTargetQueries(bookQuery, service ? [{ service, parameters: { libraryId, bookId } }] : []);
  const source = useImageSource(result?.data?.book.cover);

  if (!result) {
    return <Redirect href="/books" />;
  }
  if (!result.data) {
    return (
      <>
        <ScreenHeader title={result.service.name} />
        <ScrollScreen width="full" onRefresh={refreshQueries}>
          {result.error ? <ServiceErrorMessage service={result.service} error={result.error} /> : <BookSkeleton />}
        </ScrollScreen>
      </>
    );
  }

  const { book, canSetFinished } = result.data;
  return (
    <CoverScreen
      source={source}
      shape="poster"
      placeholderIcon={BookOpen}
      title={book.title}
      subtitle={book.author}
      details={describeBook(book, i18n)}
      onRefresh={refreshQueries}
    >
      <ServiceBanner results={[result]} />
      <Columns
        primary={
          <>
            {canSetFinished && <BookProgress service={result.service} book={book} />}
            {book.description !== undefined && <Text variant="paragraph">{book.description}</Text>}
          </>
        }
        secondary={<BookFacts book={book} />}
      />
    </CoverScreen>
  );
}
