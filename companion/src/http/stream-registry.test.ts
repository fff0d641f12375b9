import { range } from 'es-toolkit/math/range';
import { pino } from 'pino';

import { IN_MEMORY_PATH, openDatabase } from '../database/database';
import { MAX_QUEUED_BYTES } from './event-stream';
import { createStreamRegistry, MAX_STREAMS_PER_DEVICE, type StreamRegistry } from './stream-registry';

let registry: StreamRegistry;

beforeEach(async () => {
  registry = createStreamRegistry({ database: await openDatabase(IN_MEMORY_PATH), logger: pino({ level: 'silent' }) });
});

afterEach(() => registry.closeAllStreams());

test("closes a device's oldest stream when it opens one too many", () => {
  const streams = range(MAX_STREAMS_PER_DEVICE + 1).map(() => registry.openStream('device-id'));

  expect(streams.filter(({ signal }) => signal.aborted)).toEqual([streams[0]]);
});

test('closes the stream of a client that does not read', () => {
  const { sendChunk, signal } = registry.openStream('device-id');

  sendChunk(new Uint8Array(MAX_QUEUED_BYTES));

  expect(signal.aborted).toBe(true);
});
