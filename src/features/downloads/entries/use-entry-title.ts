import { isQueueItemMatched } from '@media-control/services/model/library-manager';
import type { Title } from '@media-control/services/model/title';
import { type ParsedReleaseName, parseReleaseName } from '@media-control/services/rules/release-name';
import { normaliseSearchText } from '@media-control/services/text/normalise-search-text';
import { useQuery } from '@tanstack/react-query';

import { useRuntime } from '@/connections/runtime-context';
import { getIndexQueryKey } from '@/connections/title-index/index-cache';
import { useIndexedServices } from '@/connections/title-index/use-indexed-services';
import { listEntriesByName } from '@/database/repositories/index-entry-repository';

import type { EntryContent } from './download-entry';
import { matchTitle } from './match-title';

/** Looks `release` up in the title index. */
export function useTitleByName(release: ParsedReleaseName, { isEnabled = true } = {}): Title | undefined {
  const { database } = useRuntime();
  const services = useIndexedServices();
  const searchText = normaliseSearchText(release.name);

  const { data: entriesByService = [] } = useQuery({
    queryKey: getIndexQueryKey(services, 'entriesByName', searchText),
    queryFn: () => Promise.all(services.map((service) => listEntriesByName(database, service, searchText))),
    enabled: isEnabled,
    staleTime: Infinity,
  });
  return matchTitle(release, entriesByService.flat());
}

/** An imported download has left its manager's queue, so its title is looked up by name in the title index. */
export function useEntryTitle({ queueItem, releaseName }: EntryContent): Title | undefined {
  const isMatched = queueItem !== undefined && isQueueItemMatched(queueItem);
  const indexedTitle = useTitleByName(parseReleaseName(releaseName), { isEnabled: !isMatched });
  return isMatched ? queueItem.title : indexedTitle;
}
