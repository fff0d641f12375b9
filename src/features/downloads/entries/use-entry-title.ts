import type { Title } from '@media-control/services/model/title';
import { parseReleaseName } from '@media-control/services/rules/release-name';
import { useQuery } from '@tanstack/react-query';

import { useRuntime } from '@/connections/runtime-context';
import { getIndexQueryKey } from '@/connections/title-index/index-cache';
import { normaliseSearchText } from '@/connections/title-index/search-text';
import { useIndexedServices } from '@/connections/title-index/use-indexed-services';
import { listEntriesByName } from '@/database/repositories/index-entry-repository';

import type { EntryContent } from './download-entry';
import { matchTitle } from './match-title';

/** An imported download has left its manager's queue, so its title is looked up by name in the title index. */
export function useEntryTitle({ queueItem, releaseName }: EntryContent): Title | undefined {
  const { database } = useRuntime();
  const services = useIndexedServices();
  const release = parseReleaseName(releaseName);
  const searchText = normaliseSearchText(release.name);

  const { data: entriesByService = [] } = useQuery({
    queryKey: getIndexQueryKey(services, 'entriesByName', searchText),
    queryFn: () => Promise.all(services.map((service) => listEntriesByName(database, service, searchText))),
    enabled: !queueItem?.title,
    staleTime: Infinity,
  });
  return queueItem?.title ?? matchTitle(release, entriesByService.flat());
}
