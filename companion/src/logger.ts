import { type DestinationStream, type Logger, pino, stdSerializers } from 'pino';

import { omitQueryParameters } from './error-message';

export function createLogger(level: string, destination?: DestinationStream): Logger {
  const serializers = { err: (error: Error) => stdSerializers.err(omitQueryParameters(error)) };
  return pino({ level, serializers }, destination);
}
