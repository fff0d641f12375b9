import { z } from '@media-control/tree-shaken/zod';
import { pick } from 'es-toolkit/object/pick';

import { LONG_TIMEOUT_MS } from '../../http/http-client';
import { ServiceError } from '../../http/service-error';
import type { ImportFile, ManualImporter } from '../../model/manager-maintenance';
import type { StoredTitle } from '../../model/title';
import { makeOptionalList, makeRowList } from '../../parsing/tolerant-schemas';
import { isExecutableFile } from '../../rules/executable-file';
import type { ServarrApi } from './api';
import { getManagerDownloadId } from './mapping';
import { runCommand } from './run-command';
import { countSchema } from './schemas';

const DIRECTORY_PATTERN = /^.*[/\\]/;

/** What the server parsed from a file. The import command needs these fields back unchanged. */
const ECHOED_FIELD_NAMES = [
  'folderName',
  'quality',
  'languages',
  'releaseGroup',
  'indexerFlags',
  'releaseType',
] as const;

export const importRecordSchema = z.looseObject({
  path: z.string(),
  size: countSchema,
  episodes: makeOptionalList(z.object({ id: z.number() })),
  rejections: makeOptionalList(z.object({ reason: z.string() })),
});
type ImportRecord = z.infer<typeof importRecordSchema>;

interface ManualImportOptions<Row> {
  recordSchema: z.ZodType<Row>;
  getTitle: (record: Row) => StoredTitle | undefined;
  /** The product's fields that name the film, or the series and its episodes. */
  getTargetFields: (file: ImportFile) => object;
}

function getEchoedFields(records: ImportRecord[], path: string): object {
  const record = records.find((candidate) => candidate.path === path);
  if (!record) {
    throw new ServiceError('rejected', `path "${path}" is not an import candidate`, { reason: 'notFound' });
  }
  return pick(record, ECHOED_FIELD_NAMES);
}

export function createManualImporter<Row extends ImportRecord>(
  api: ServarrApi,
  { recordSchema, getTitle, getTargetFields }: ManualImportOptions<Row>,
): ManualImporter {
  async function listRecords(downloadId: string): Promise<Row[]> {
    // With `seriesId`, Sonarr 4 would ignore `downloadId` and list the library's files.
    const query = { downloadId: getManagerDownloadId(downloadId) };
    const request = { path: '/manualimport', query, timeoutMs: LONG_TIMEOUT_MS };
    const records = await api.requestJson(makeRowList(recordSchema), request);
    return records.filter(({ path }) => !isExecutableFile(path));
  }

  return {
    async listImportCandidates({ downloadId }) {
      const records = await listRecords(downloadId);
      return records.map((record) => ({
        path: record.path,
        fileName: record.path.replace(DIRECTORY_PATTERN, ''),
        sizeBytes: record.size,
        title: getTitle(record),
        episodeIds: record.episodes.map(({ id }) => String(id)),
        isSample: record.rejections.some(({ reason }) => reason === 'Sample'),
      }));
    },

    async importFiles({ downloadId, files }) {
      const records = await listRecords(downloadId);
      await runCommand(api, {
        name: 'ManualImport',
        // A move would end the torrent's seeding.
        importMode: 'copy',
        files: files.map((file) => ({
          ...getEchoedFields(records, file.path),
          ...getTargetFields(file),
          path: file.path,
          downloadId: getManagerDownloadId(downloadId),
        })),
      });
    },
  };
}
