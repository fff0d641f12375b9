import { compact } from 'es-toolkit/array/compact';
import { sortBy } from 'es-toolkit/array/sortBy';

import { ServiceError } from '../../http/service-error';
import type { ContainerReference, LogLine } from '../../model/container-host';
import { parseLogLine } from '../container-host/log-line';
import type { KomodoApi } from './api';
import { logSchema } from './schemas';

const MAX_TAIL_LINE_COUNT = 5_000;

function parseLogText(text: string, source: LogLine['source']): LogLine[] {
  return compact(text.split(/\r?\n/)).map((rawLine) => parseLogLine(rawLine, source));
}

/** Komodo returns the two output streams separately, so they are merged by timestamp. */
export async function fetchLogLines(
  api: KomodoApi,
  { environmentId, containerId }: ContainerReference,
  lineCount: number,
): Promise<LogLine[]> {
  const { stdout, stderr, success } = await api.readResource(logSchema, 'GetContainerLog', {
    server: environmentId,
    container: containerId,
    tail: Math.min(lineCount, MAX_TAIL_LINE_COUNT),
    timestamps: true,
  });
  if (!success) {
    throw new ServiceError('rejected', `The log of container ${containerId} could not be read`);
  }
  return sortBy([...parseLogText(stdout, 'stdout'), ...parseLogText(stderr, 'stderr')], ['loggedAtMs']);
}
