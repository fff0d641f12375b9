import type { DownloadClient } from '@media-control/services/model/download-client';
import type { LibraryManager, TitlePart } from '@media-control/services/model/library-manager';
import type { ImportFile } from '@media-control/services/model/manager-maintenance';
import type { ClientStep, FixStep, ManagerStep } from '@media-control/services/rules/doctor/diagnosis';
import { uniq } from 'es-toolkit/array/uniq';
import { invariant } from 'es-toolkit/util/invariant';

import { writeToService } from '@/connections/call-service';
import type { Runtime } from '@/connections/runtime';

type SearchStep = Extract<ManagerStep, { action: 'searchAgain' }>;

/** A pack is searched for by season, which costs the indexers one query instead of one for each episode. */
async function listSearchParts(manager: LibraryManager, { itemId, episodes }: SearchStep): Promise<TitlePart[]> {
  const [firstEpisode] = episodes;
  if (!firstEpisode) {
    return [{ kind: 'title', itemId }];
  }
  const managedEpisodes = episodes.length === 1 ? await manager.listEpisodes({ itemId }) : [];
  const episode = managedEpisodes.find(
    ({ seasonNumber, episodeNumber }) =>
      seasonNumber === firstEpisode.seasonNumber && episodeNumber === firstEpisode.episodeNumber,
  );
  if (episode) {
    return [{ kind: 'episode', itemId, episodeId: episode.episodeId }];
  }
  const seasonNumbers = uniq(episodes.map(({ seasonNumber }) => seasonNumber));
  return seasonNumbers.map((seasonNumber) => ({ kind: 'season', itemId, seasonNumber }));
}

async function searchTitle(manager: LibraryManager, step: SearchStep): Promise<void> {
  for (const part of await listSearchParts(manager, step)) {
    await manager.startAutomaticSearch(part);
  }
}

function runManagerStep(runtime: Runtime, step: ManagerStep, importFiles: ImportFile[]): Promise<void> {
  const { serviceId } = step;
  switch (step.action) {
    case 'removeFromQueue':
      return writeToService(runtime, { serviceId, capability: 'downloadTracker' }, (tracker) =>
        tracker.removeQueueItem(step),
      );
    case 'importManually':
      return writeToService(runtime, { serviceId, capability: 'libraryManager' }, (manager) =>
        manager.importFiles({ downloadId: step.downloadId, files: importFiles }),
      );
    case 'searchAgain':
      return step.isAlbum
        ? writeToService(runtime, { serviceId, capability: 'musicManager' }, (manager) =>
            manager.startAutomaticSearch({ kind: 'album', id: step.itemId }),
          )
        : writeToService(runtime, { serviceId, capability: 'libraryManager' }, (manager) => searchTitle(manager, step));
  }
}

async function runClientStep(client: DownloadClient, step: ClientStep): Promise<void> {
  for (const downloadId of step.downloadIds) {
    const write =
      step.action === 'setCategory'
        ? client.setCategory?.({ downloadId, category: step.category })
        : client[`${step.action}Download`]?.({ downloadId });
    invariant(write, `Service ${step.serviceId} has no method for action ${step.action}`);
    await write;
  }
}

export function runStep(runtime: Runtime, step: FixStep, importFiles: ImportFile[]): Promise<void> {
  const { serviceId } = step;
  return 'downloadIds' in step
    ? writeToService(runtime, { serviceId, capability: 'downloadClient' }, (client) => runClientStep(client, step))
    : runManagerStep(runtime, step, importFiles);
}
