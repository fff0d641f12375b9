import type { LogStreamOptions } from '../../model/container-host';
import { type DockerApi, getContainerPath } from './api';
import { createLogDecoder } from './log-decoder';

/** The Engine ends the stream when the container stops. */
export async function streamLogs(
  api: DockerApi,
  { containerId, tailLineCount, signal, onOpen, onLines }: LogStreamOptions,
): Promise<void> {
  // The content type tells the two formats apart only from API 1.42.
  const { Config } = await api.inspectContainer(containerId);
  const decoder = createLogDecoder({ hasTty: Config.Tty });
  await api.streamBody({
    path: `${getContainerPath(containerId)}/logs`,
    query: { stdout: true, stderr: true, timestamps: true, follow: true, tail: tailLineCount },
    signal,
    onOpen,
    onChunk: (chunk) => onLines(decoder.pushChunk(chunk)),
  });
  if (!signal.aborted) {
    onLines(decoder.flushLines());
  }
}
