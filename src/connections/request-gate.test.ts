import { pollTask } from '@media-control/services/http/poll-task';
import type { LibraryManager } from '@media-control/services/model/library-manager';
import { noop } from 'es-toolkit/function/noop';

import { checkAlertsOnce } from '@/features/alerts/delivery/check-alerts-once';
import { createAlertContext, enableAlerts } from '@test/alert-preferences';
import { createConnectedPlatform } from '@test/connected-platform';
import { getServiceAt, startTestRuntime, waitForConnection } from '@test/start-test-runtime';

import { readFromService, writeToService } from './call-service';
import { WRITE_GRACE_PERIOD_MS } from './request-gate';

const BACKGROUND_DURATION_MS = 5 * 60_000;
const ROOT_FOLDER_PATH = '/api/v3/rootfolder';

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] }));
afterEach(() => jest.useRealTimers());

async function createDevice() {
  const { requests, ...device } = await createConnectedPlatform(['radarr']);

  /** Advances the time, and returns the paths requested since the last call. */
  async function takeRequestPaths(durationMs: number) {
    await jest.advanceTimersByTimeAsync(durationMs);
    return requests.splice(0).map(({ url }) => new URL(url).pathname);
  }
  return { ...device, takeRequestPaths };
}

async function startConnectedDevice() {
  const device = await createDevice();
  const runtime = await startTestRuntime(device.platform);
  await waitForConnection(runtime);
  await device.takeRequestPaths(0);
  return { ...device, runtime, target: { serviceId: getServiceAt(runtime).id, capability: 'libraryManager' } as const };
}

function listRootFolders(manager: LibraryManager) {
  return manager.listRootFolders();
}

test('an unreachable service is not checked again in the background', async () => {
  const { platform, setReachable, takeRequestPaths } = await createDevice();
  setReachable('http://radarr.test', false);
  await waitForConnection(await startTestRuntime(platform));
  await takeRequestPaths(0);

  platform.setForeground(false);

  expect(await takeRequestPaths(BACKGROUND_DURATION_MS)).toEqual([]);
});

describe('after a launch in the background', () => {
  async function launchInBackground() {
    const { platform, takeRequestPaths } = await createDevice();
    platform.setForeground(false);
    await enableAlerts(platform);
    return { runtime: await startTestRuntime(platform), takeRequestPaths };
  }

  test('no service is probed', async () => {
    const { takeRequestPaths } = await launchInBackground();

    expect(await takeRequestPaths(BACKGROUND_DURATION_MS)).toEqual([]);
  });

  test('requests begin and end with the background task', async () => {
    const { runtime, takeRequestPaths } = await launchInBackground();

    await checkAlertsOnce(runtime, createAlertContext(runtime).i18n);

    expect(await takeRequestPaths(0)).toContain('/api/v3/queue');
    expect(await takeRequestPaths(BACKGROUND_DURATION_MS)).toEqual([]);
  });
});

describe('a read in the background', () => {
  test('fails without being sent when the app returns', async () => {
    const { platform, runtime, target, takeRequestPaths } = await startConnectedDevice();
    platform.setForeground(false);
    const failure = readFromService(runtime, target, listRootFolders).catch((error: unknown) => error);
    await jest.advanceTimersByTimeAsync(1_000);

    platform.setForeground(true);

    expect(await takeRequestPaths(0)).not.toContain(ROOT_FOLDER_PATH);
    expect(await failure).toMatchObject({ kind: 'unreachable' });
  });

  test('is sent while playback allows it, also after a change of network', async () => {
    const { platform, runtime, target } = await startConnectedDevice();
    runtime.requestGate.allowBackgroundRequests();

    platform.setForeground(false);
    platform.setNetwork({ type: 'cellular' });

    expect(await readFromService(runtime, target, listRootFolders)).not.toEqual([]);
  });
});

describe("a write that follows a server's task", () => {
  async function leaveDuringTask() {
    const device = await startConnectedDevice();
    const followTask = (manager: LibraryManager) =>
      pollTask(
        () => listRootFolders(manager),
        () => false,
      );
    writeToService(device.runtime, device.target, followTask).catch(noop);
    device.platform.setForeground(false);
    return device;
  }

  test('continues in the background only for the grace period', async () => {
    const { takeRequestPaths } = await leaveDuringTask();

    expect(await takeRequestPaths(WRITE_GRACE_PERIOD_MS)).toContain(ROOT_FOLDER_PATH);
    expect(await takeRequestPaths(BACKGROUND_DURATION_MS)).toEqual([]);
  });

  test('resumes when the app returns', async () => {
    const { platform, takeRequestPaths } = await leaveDuringTask();
    await takeRequestPaths(BACKGROUND_DURATION_MS);

    platform.setForeground(true);

    expect(await takeRequestPaths(10_000)).toContain(ROOT_FOLDER_PATH);
  });
});
