import type { ReactNode } from 'react';

import { useRefresh } from '@/connections/queries/use-refresh';
import { useIndexedServices } from '@/connections/title-index/use-indexed-services';
import { useI18n } from '@/i18n/use-i18n';
import { ScreenHeader } from '@/ui/navigation/screen-header';
import { ScrollScreen } from '@/ui/navigation/scroll-screen';

import { CollectionLinks } from './collection-links';
import { LibraryGrid } from './library-grid';
import { EmptyLibraryMessage } from './library-messages';
import { SortMenu } from './sort-menu';
import { useLibrary } from './use-library';

export function LibraryScreen(): ReactNode {
  const { formatMessage } = useI18n();
  const { refreshQueries } = useRefresh();
  const serviceIds = useIndexedServices().map(({ id }) => id);
  const library = useLibrary();
  const hasGrid = serviceIds.length > 0 && (library.titles.length > 0 || library.isLoading);

  return (
    <>
      <ScreenHeader variant="topLevel" title={formatMessage('shell.library')} trailing={hasGrid && <SortMenu />} />
      {hasGrid ? (
        // The key clears the filters when the services change, because a filter's chip may be gone.
        <LibraryGrid key={serviceIds.join()} {...library} />
      ) : (
        <ScrollScreen onRefresh={refreshQueries}>
          <CollectionLinks />
          <EmptyLibraryMessage refreshResults={library.refreshResults} />
        </ScrollScreen>
      )}
    </>
  );
}
