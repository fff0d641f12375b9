import { Hono } from 'hono';
import { z } from 'zod';

import { readQuery } from '../http/query-reader';
import { requireFound, type Resource } from '../http/responses';
import { listLibraryTitles } from '../state/library';
import { importDownload } from '../state/pipeline';
import { createVideoRelease, RELEASE_GROUP } from '../state/releases';
import type { QueuedDownload, StackState } from '../state/stack-state';
import type { Video } from '../state/title';
import { getContentPath, isComplete } from '../state/torrents';
import { getDownloadId } from './activity-resources';
import { serialiseQualityFields } from './common-resources';
import type { ServarrProduct } from './servarr-product';

const fileSchema = z.object({
  path: z.string(),
  downloadId: z.string(),
  movieId: z.int().optional(),
  seriesId: z.int().optional(),
  episodeIds: z.array(z.int()).default([]),
  quality: z.object({ quality: z.object({ id: z.int() }) }),
  languages: z.array(z.object({ id: z.int() })),
});
const commandSchema = z.object({ importMode: z.enum(['auto', 'move', 'copy']), files: z.array(fileSchema) });

/** `downloadId` is case-sensitive. */
function findFinishedDownload(state: StackState, downloadId: string | undefined): QueuedDownload | undefined {
  return state.queue.find(({ torrent }) => getDownloadId(torrent) === downloadId && isComplete(torrent));
}

function serialiseFile({ release, torrent }: QueuedDownload, video: Video): Resource {
  const { name, sizeBytes } = createVideoRelease(video, release.resolution);
  return {
    ...serialiseQualityFields(release.title, release.resolution),
    id: video.id,
    path: `${getContentPath(torrent)}/${name}.mkv`,
    relativePath: `${name}.mkv`,
    folderName: torrent.name,
    name,
    size: sizeBytes,
    releaseGroup: RELEASE_GROUP,
    indexerFlags: 0,
    downloadId: getDownloadId(torrent),
    rejections: [],
  };
}

export function createManualImportRoutes(state: StackState, product: ServarrProduct): Hono {
  const routes = new Hono();
  routes.get('/', (context) => {
    const download = findFinishedDownload(state, readQuery(context).getString('downloadId'));
    const files = download?.release.videos.map((video) => ({
      ...serialiseFile(download, video),
      ...product.serialiseImportMapping(state, video),
    }));
    return context.json(files ?? []);
  });
  return routes;
}

/** Imports the download as the videos that `body` names, whatever it was grabbed for. */
export function runManualImport(state: StackState, { mediaType, resourceName }: ServarrProduct, body: unknown): void {
  const { files } = commandSchema.parse(body);
  const download = requireFound(findFinishedDownload(state, files[0]?.downloadId));
  const videos = files.flatMap((file) => {
    const titleId = file[`${resourceName}Id`];
    const title = requireFound(
      listLibraryTitles(state, mediaType).find(({ libraryEntry }) => libraryEntry.id === titleId),
    );
    return title.videos.filter(({ id, episode }) => !episode || file.episodeIds.includes(id));
  });
  download.release = { ...download.release, videos };
  importDownload(state, download, state.nowMs);
}
