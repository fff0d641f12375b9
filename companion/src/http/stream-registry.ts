import type { Logger } from 'pino';

import type { Database } from '../database/database';
import { listDevices } from '../pairing/devices';
import { createEventStream, type EventStream } from './event-stream';

export const MAX_STREAMS_PER_DEVICE = 8;
// The `revoke` command runs in another process, so the database is polled while a stream is open.
const REVOCATION_POLL_INTERVAL_MS = 500;

export interface StreamRegistry {
  /** Opens a stream that closes when the device is revoked. */
  openStream(deviceId: string): EventStream;
  closeRevokedStreams(): Promise<void>;
  closeAllStreams(): void;
}

export function createStreamRegistry({ database, logger }: { database: Database; logger: Logger }): StreamRegistry {
  const entries = new Set<{ deviceId: string; stream: EventStream }>();
  let pollTimer: ReturnType<typeof setInterval> | undefined;

  async function closeRevokedStreams(): Promise<void> {
    const devices = await listDevices(database);
    for (const { deviceId, stream } of entries) {
      if (!devices.some(({ id }) => id === deviceId)) {
        stream.close();
      }
    }
  }

  function updatePollTimer(): void {
    if (entries.size === 0) {
      clearInterval(pollTimer);
      pollTimer = undefined;
      return;
    }
    pollTimer ??= setInterval(() => {
      closeRevokedStreams().catch((error: unknown) => logger.error({ err: error }, 'Revocation check failed'));
    }, REVOCATION_POLL_INTERVAL_MS);
  }

  return {
    openStream(deviceId) {
      // A phone that changes network leaves half-open connections, so the oldest stream is closed, not the new one.
      const deviceEntries = [...entries].filter((entry) => entry.deviceId === deviceId);
      if (deviceEntries.length >= MAX_STREAMS_PER_DEVICE) {
        deviceEntries[0]?.stream.close();
      }

      const entry = { deviceId, stream: createEventStream() };
      entries.add(entry);
      updatePollTimer();
      entry.stream.signal.addEventListener('abort', () => {
        entries.delete(entry);
        updatePollTimer();
      });
      return entry.stream;
    },
    closeRevokedStreams,
    closeAllStreams: () => entries.forEach(({ stream }) => stream.close()),
  };
}
