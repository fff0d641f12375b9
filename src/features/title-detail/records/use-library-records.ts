import type { LibraryTitleDetail } from '@media-control/services/model/media-server';
import { compact } from 'es-toolkit/array/compact';
import { uniq } from 'es-toolkit/array/uniq';

import { libraryEpisodesQuery, libraryTitleQuery } from '@/connections/queries/media-server-queries';
import { type ServiceResult, useTargetQueries } from '@/connections/queries/use-service-query';
import { useServices } from '@/connections/use-services';
import type { IndexEntry } from '@/database/schema/index-entries';
import type { TitleLink } from '@/features/titles/title-link';

import type { PollIntervalsMs } from '../timeline/poll-intervals';
import { isTitleAbsent, type TitleRecords } from './title-records';

interface LibraryState extends Pick<TitleRecords, 'mediaServers' | 'libraryRecords'> {
  results: ServiceResult<unknown>[];
}

function mapIndexEntry(entry: IndexEntry): LibraryTitleDetail {
  return { isPlayed: false, ...entry, credits: [], files: [] };
}

/** A media server cannot filter by external id, so its item id comes from `link` or from `indexEntries`. */
export function useLibraryRecords(
  link: TitleLink,
  indexEntries: IndexEntry[],
  pollIntervalsMs: PollIntervalsMs,
): LibraryState {
  const mediaServers = useServices('mediaServer');
  const targets = mediaServers.flatMap((service) => {
    const references = [link, ...indexEntries].filter(({ serviceId }) => serviceId === service.id);
    const itemIds = uniq(compact(references.map(({ itemId }) => itemId)));
    return itemIds.map((itemId) => ({ service, parameters: { itemId } }));
  });
  const results = useTargetQueries(libraryTitleQuery, targets);
  const episodeResults = useTargetQueries(libraryEpisodesQuery, link.mediaType === 'tv' ? targets : [], {
    pollIntervalMs: pollIntervalsMs.mediaServer,
  });

  const libraryRecords = targets.flatMap(({ service, parameters }, index) => {
    const result = results[index];
    const entry = indexEntries.find(
      ({ serviceId, itemId }) => serviceId === service.id && itemId === parameters.itemId,
    );
    const title = result?.data ?? (entry && mapIndexEntry(entry));
    return title && !isTitleAbsent(result?.error) ? [{ service, title, episodes: episodeResults[index]?.data }] : [];
  });
  return { mediaServers, libraryRecords, results: [...results, ...episodeResults] };
}
