import { startDockerd } from './start-dockerd';

const MAX_REASON_LENGTH = 300;

/** Prints why dockerd does not start on this machine, or nothing when it does. */
async function probeDockerd(): Promise<void> {
  const dockerd = await startDockerd().catch((error: unknown) => {
    process.stdout.write(String(error).trim().slice(-MAX_REASON_LENGTH));
    return undefined;
  });
  await dockerd?.stop();
}

void probeDockerd();
