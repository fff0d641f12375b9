import type { DockerApi } from '@media-control/services/adapters/docker/api';
import type { HttpRequest } from '@media-control/services/http/http-request';
import { createLineSplitter } from '@media-control/services/parsing/line-splitter';
import type { z } from '@media-control/tree-shaken/zod';
import { compact } from 'es-toolkit/array/compact';

import { addEngineMessage } from './engine-errors';

interface JsonLinesRequest<Message> extends HttpRequest {
  signal: AbortSignal;
  onOpen?: () => void;
  onMessage: (message: Message) => void;
}

/** Reads a response that has one JSON value per line. Resolves when the body ends or `signal` aborts. */
export async function streamJsonLines<Message>(
  api: DockerApi,
  schema: z.ZodType<Message>,
  { onMessage, ...request }: JsonLinesRequest<Message>,
): Promise<void> {
  const splitter = createLineSplitter();

  function handleLines(lines: string[]): void {
    compact(lines).forEach((line) => onMessage(schema.parse(JSON.parse(line))));
  }

  await api.streamBody({
    ...request,
    refineError: addEngineMessage,
    onChunk: (chunk) => handleLines(splitter.pushChunk(chunk)),
  });
  if (!request.signal.aborted) {
    handleLines(splitter.flushLines());
  }
}
