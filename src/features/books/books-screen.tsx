import { type ReactNode, useState } from 'react';

import { useRefresh } from '@/connections/queries/use-refresh';
import { useServiceQuery } from '@/connections/queries/use-service-query';
import { type CapabilityContentProps, CapabilityScreen } from '@/features/command-centre/capability-screen';
import { QueryView } from '@/features/service-state/query-view';
import { Chip } from '@/ui/components/controls/chip';
import { ChipRow } from '@/ui/components/controls/chip-row';
import { SkeletonBlock } from '@/ui/components/feedback/skeleton';
import { PosterGridSkeleton } from '@/ui/components/media/card-skeletons';
import { ScreenHeader } from '@/ui/navigation/screen-header';
import { ScrollScreen } from '@/ui/navigation/scroll-screen';
import { sizes } from '@/ui/theme/tokens';

import { BookGrid } from './book-grid';
import { EmptyBooksMessage } from './empty-books-message';
import { bookLibrariesQuery } from './queries';

export function BooksScreen(): ReactNode {
  return <CapabilityScreen capability="bookLibrary" Content={BooksContent} />;
}

function BooksContent({ service, title, switcher }: CapabilityContentProps): ReactNode {
  const { refreshQueries } = useRefresh();
  const result = useServiceQuery(bookLibrariesQuery, { service, parameters: {} });
  const [selectedId, setSelectedId] = useState<string>();
  const libraries = result.data ?? [];
  const library = libraries.find(({ id }) => id === selectedId) ?? libraries[0];

  const selectors = (
    <>
      {switcher}
      {libraries.length > 1 && (
        <ChipRow>
          {libraries.map(({ id, name }) => (
            <Chip key={id} label={name} isSelected={id === library?.id} onPress={() => setSelectedId(id)} />
          ))}
        </ChipRow>
      )}
    </>
  );

  return (
    <>
      <ScreenHeader variant="topLevel" title={title} subtitle={service.name} />
      {library ? (
        <BookGrid service={service} libraryId={library.id} selectors={selectors} />
      ) : (
        <ScrollScreen width="full" onRefresh={refreshQueries}>
          {/* Reserves the height of BookGrid's search field. */}
          {result.isLoading && <SkeletonBlock height={sizes.touchTarget} />}
          {selectors}
          <QueryView result={result} skeleton={<PosterGridSkeleton />}>
            {() => <EmptyBooksMessage service={service} />}
          </QueryView>
        </ScrollScreen>
      )}
    </>
  );
}
