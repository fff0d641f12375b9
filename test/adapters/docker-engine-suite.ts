import type { ContainerHost, ContainerReference } from '@media-control/services/model/container-host';
import { sortBy } from 'es-toolkit/array/sortBy';

import { waitUntil } from '@test/servers/wait-until';

import { fetchContainer, fetchReference, followLog } from './container-hosts';

export const STDOUT_TEXT = 'Prêt à servir ✓';
export const STDERR_TEXT = 'Disk is slow';

interface TestContainerOptions {
  name: string;
  hasTty?: boolean;
  stackName?: string;
}

export interface TestEngine {
  host: ContainerHost;
  /** Starts a process that writes `STDOUT_TEXT` and `STDERR_TEXT`, and exits with code 0 when it is stopped. */
  runContainer: (options: TestContainerOptions) => Promise<unknown>;
}

/** The behaviour that the fake Engine and a real one must share. */
export function defineEngineTests(getEngine: () => TestEngine): void {
  let host: ContainerHost;

  async function runContainer(options: TestContainerOptions): Promise<ContainerReference> {
    await getEngine().runContainer(options);
    const reference = await fetchReference(host, options.name);
    const { lines, closeStream } = followLog(host, reference);
    await waitUntil(() => lines.length === 2);
    closeStream();
    return reference;
  }

  async function readLogAfterStop(reference: ContainerReference, tailLineCount?: number) {
    await host.stopContainer(reference);
    const { lines, completion } = followLog(host, reference, tailLineCount);
    await completion;
    return sortBy(lines, ['text']);
  }

  beforeEach(() => {
    host = getEngine().host;
  });

  test('lists a running container with its stack', async () => {
    await runContainer({ name: 'listed', stackName: 'media' });

    expect(await fetchContainer(host, 'listed')).toMatchObject({
      state: 'running',
      stackName: 'media',
      allowedActions: ['start', 'stop', 'restart'],
    });
  });

  test('stops a container and still lists it', async () => {
    await host.stopContainer(await runContainer({ name: 'stopped' }));

    expect(await fetchContainer(host, 'stopped')).toMatchObject({ state: 'stopped', exitCode: 0 });
  });

  test('starts a stopped container', async () => {
    const reference = await runContainer({ name: 'started' });
    await host.stopContainer(reference);

    await host.startContainer(reference);

    expect(await fetchContainer(host, 'started')).toMatchObject({ state: 'running' });
  });

  test('accepts a start of a running container', async () => {
    const reference = await runContainer({ name: 'started-twice' });

    await expect(host.startContainer(reference)).resolves.toBeUndefined();
  });

  test('runs the process again on a restart', async () => {
    const reference = await runContainer({ name: 'restarted' });

    await host.restartContainer(reference);

    const { lines, closeStream } = followLog(host, reference);
    await waitUntil(() => lines.length === 4);
    closeStream();
    expect(lines.filter(({ text }) => text === STDOUT_TEXT)).toHaveLength(2);
  });

  test('reports CPU and memory', async () => {
    const [stats] = await host.listContainerStats({ containers: [await runContainer({ name: 'measured' })] });

    expect(stats?.cpuPercent).toBeGreaterThanOrEqual(0);
    expect(stats?.memoryBytes).toBeGreaterThan(0);
  });

  test('reports no stats for a stopped container', async () => {
    const reference = await runContainer({ name: 'unmeasured' });
    await host.stopContainer(reference);

    expect(await host.listContainerStats({ containers: [reference] })).toEqual([]);
  });

  test.each([
    { hasTty: false, errorSource: 'stderr' },
    { hasTty: true, errorSource: 'stdout' },
  ])('decodes the log with hasTty=$hasTty', async ({ hasTty, errorSource }) => {
    const lines = await readLogAfterStop(await runContainer({ name: `logged-${errorSource}`, hasTty }));

    expect(lines).toEqual([
      { text: STDERR_TEXT, source: errorSource, loggedAtMs: expect.any(Number) },
      { text: STDOUT_TEXT, source: 'stdout', loggedAtMs: expect.any(Number) },
    ]);
  });

  test('limits the existing lines to tailLineCount', async () => {
    expect(await readLogAfterStop(await runContainer({ name: 'tailed' }), 1)).toHaveLength(1);
  });

  test('ends a followed log when the container stops', async () => {
    const reference = await runContainer({ name: 'followed' });
    const { lines, completion } = followLog(host, reference);
    await waitUntil(() => lines.length === 2);

    await host.stopContainer(reference);

    await expect(completion).resolves.toBeUndefined();
  });

  test('rejects an action on an unknown container', async () => {
    await expect(host.stopContainer({ environmentId: 'local', containerId: 'missing' })).rejects.toMatchObject({
      details: { reason: 'notFound' },
    });
  });
}
