import { createFakePlatform } from '@test/fakes/create-fake-platform';
import { startTestRuntime } from '@test/start-test-runtime';

import { joinFamily } from '../member/membership';
import { attemptUnlock, LOCKOUT_DURATION_MS, readLockStatus } from './device-lock';
import { hashPin } from './pin-hash';

const PIN = '2580';

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-09T10:00Z') }));
afterEach(() => jest.useRealTimers());

async function startLockedDevice({ failureCount }: { failureCount: number }) {
  const runtime = await startTestRuntime(createFakePlatform());
  const pinHash = await hashPin(runtime.platform.cryptography, PIN);
  await joinFamily(runtime, { memberName: 'Nora', isSample: false, services: [], pinHash });
  for (let index = 0; index < failureCount; index += 1) {
    await attemptUnlock(runtime, '0000');
  }
  return runtime;
}

test('accepts the PIN after four failures', async () => {
  const runtime = await startLockedDevice({ failureCount: 4 });

  expect(await attemptUnlock(runtime, PIN)).toBe(true);
});

test('refuses the PIN for five minutes after five failures', async () => {
  const runtime = await startLockedDevice({ failureCount: 5 });

  jest.advanceTimersByTime(5 * 60_000 - 1);

  expect(await attemptUnlock(runtime, PIN)).toBe(false);
});

test('allows five more attempts after a lockout', async () => {
  const runtime = await startLockedDevice({ failureCount: 5 });

  jest.advanceTimersByTime(5 * 60_000);

  expect(await readLockStatus(runtime)).toEqual({ failureCount: 0, remainingAttemptCount: 5 });
});

test('setting the clock back does not lengthen a lockout beyond its duration', async () => {
  const runtime = await startLockedDevice({ failureCount: 5 });

  jest.setSystemTime(new Date('2026-01-01T00:00Z'));

  expect(await readLockStatus(runtime)).toMatchObject({ lockedUntilMs: Date.now() + LOCKOUT_DURATION_MS });
});

test('setting the clock forward does not end a lockout', async () => {
  const runtime = await startLockedDevice({ failureCount: 5 });

  jest.setSystemTime(new Date('2028-01-01T00:00Z'));

  expect(await attemptUnlock(runtime, PIN)).toBe(false);
});

test.each([
  [5 * 60_000 - 1, false],
  [5 * 60_000, true],
])('%i ms after the monotonic clock restarts during a lockout, the PIN is accepted: %s', async (uptimeMs, expected) => {
  jest.advanceTimersByTime(60 * 60_000);
  const runtime = await startLockedDevice({ failureCount: 5 });

  jest.spyOn(performance, 'now').mockReturnValue(uptimeMs);

  expect(await attemptUnlock(runtime, PIN)).toBe(expected);
});

test('counts an attempt whose check was interrupted', async () => {
  const runtime = await startLockedDevice({ failureCount: 0 });
  jest.spyOn(runtime.platform.cryptography, 'computeArgon2id').mockRejectedValueOnce(new Error('Interrupted'));

  await expect(attemptUnlock(runtime, '0000')).rejects.toThrow('Interrupted');

  expect(await readLockStatus(runtime)).toMatchObject({ failureCount: 1 });
});

test('hashes one PIN differently each time', async () => {
  const { cryptography } = createFakePlatform();

  const [firstHash, secondHash] = await Promise.all([hashPin(cryptography, PIN), hashPin(cryptography, PIN)]);

  expect(firstHash.digest).not.toBe(secondHash.digest);
});

test.each(['123', '1234567', '12a4'])('refuses to hash %s', async (pin) => {
  await expect(hashPin(createFakePlatform().cryptography, pin)).rejects.toThrow(RangeError);
});
