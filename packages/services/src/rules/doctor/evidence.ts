import { compact } from 'es-toolkit/array/compact';
import { uniq } from 'es-toolkit/array/uniq';

import type { Evidence } from './diagnosis';
import type { DownloadContext } from './snapshot';

type MessageSource = Pick<DownloadContext, 'download' | 'queueItem'>;

const MAX_MESSAGE_COUNT = 3;

export function collectMessages(sources: MessageSource[]): Evidence {
  const messages = sources.flatMap(({ download, queueItem }) => [
    download?.failure?.message,
    download?.torrent?.trackerMessage,
    ...(queueItem?.problemMessages ?? []),
  ]);
  return { messages: uniq(compact(messages)).slice(0, MAX_MESSAGE_COUNT) };
}
