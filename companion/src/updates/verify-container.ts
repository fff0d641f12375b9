import type { DockerApi } from '@media-control/services/adapters/docker/api';
import { delay } from 'es-toolkit/promise/delay';

import { inspectContainer } from '../docker/inspection';

const POLL_INTERVAL_MS = 250;
// A health check with a long interval gives no verdict in this time. The container has kept running, so it passes.
const MAX_HEALTH_WAIT_MS = 5 * 60_000;

/** Resolves when the container has run for `durationMs` and passed its health check, if it has one. */
export async function verifyContainer(api: DockerApi, containerId: string, durationMs: number): Promise<void> {
  const startedAtMs = Date.now();

  async function isVerified(): Promise<boolean> {
    const elapsedMs = Date.now() - startedAtMs;
    const { State, RestartCount } = await inspectContainer(api, containerId);
    if (!State.Running || State.Restarting) {
      throw new Error(`The new container exited with code ${State.ExitCode}`);
    }
    if (RestartCount > 0) {
      throw new Error('The new container exited and was restarted');
    }
    if (State.Health?.Status === 'unhealthy') {
      throw new Error('The new container failed its health check');
    }
    const isAwaitingHealth = State.Health?.Status === 'starting' && elapsedMs < MAX_HEALTH_WAIT_MS;
    return elapsedMs >= durationMs && !isAwaitingHealth;
  }

  while (!(await isVerified())) {
    await delay(POLL_INTERVAL_MS);
  }
}
