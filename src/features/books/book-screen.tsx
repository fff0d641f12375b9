import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { useRefresh } from '@/connections/queries/use-refresh';
import { useTargetQueries } from '@/connections/queries/use-service-query';
import { useService } from '@/connections/use-services';
import { QueryView } from '@/features/service-state/query-view';
import { ServiceBanner } from '@/features/service-state/service-banner';
import { Text } from '@/ui/components/text';
import { ScreenHeader } from '@/ui/navigation/screen-header';
import { ScrollScreen } from '@/ui/navigation/scroll-screen';

import { BookFacts } from './book-facts';
import { BookHeading, BookHeadingSkeleton } from './book-heading';
import { BookProgress } from './book-progress';
import { bookQuery } from './queries';

type BookParameters = Partial<Record<'serviceId' | 'libraryId' | 'bookId', string>>;

export function BookScreen(): ReactNode {
  const { serviceId, libraryId = '', bookId = '' } = useLocalSearchParams<BookParameters>();
  const { refreshQueries } = useRefresh();
  const service = useService(serviceId);
  const [result] = useTargetQueries(bookQuery, service ? [{ service, parameters: { libraryId, bookId } }] : []);

  if (!result) {
    return <Redirect href="/books" />;
  }
  return (
    <>
      <ScreenHeader title={result.service.name} />
      <ScrollScreen onRefresh={refreshQueries}>
        <QueryView result={result} skeleton={<BookHeadingSkeleton />}>
          {({ book, canSetFinished }) => (
            <>
              <ServiceBanner results={[result]} />
              <BookHeading book={book} />
              {canSetFinished && <BookProgress service={result.service} book={book} />}
              {book.description !== undefined && <Text variant="paragraph">{book.description}</Text>}
              <BookFacts book={book} />
            </>
          )}
        </QueryView>
      </ScrollScreen>
    </>
  );
}
