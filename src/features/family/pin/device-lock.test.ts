import { createFakePlatform } from '@test/fakes/create-fake-platform';

import { attemptUnlock, createDeviceLock, LOCKOUT_DURATION_MS, readLockStatus } from './device-lock';
import { hashPin } from './pin-hash';

const PIN = '2580';

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-09T10:00Z') }));
afterEach(() => jest.useRealTimers());

async function createLockedPlatform({ failureCount }: { failureCount: number }) {
  const platform = createFakePlatform();
  await createDeviceLock(platform.secretStore, await hashPin(platform.cryptography, PIN));
  for (let index = 0; index < failureCount; index += 1) {
    await attemptUnlock(platform, '0000');
  }
  return platform;
}

test('accepts the PIN after four failures', async () => {
  const platform = await createLockedPlatform({ failureCount: 4 });

  expect(await attemptUnlock(platform, PIN)).toBe(true);
});

test('refuses the PIN for five minutes after five failures', async () => {
  const platform = await createLockedPlatform({ failureCount: 5 });

  jest.advanceTimersByTime(5 * 60_000 - 1);

  expect(await attemptUnlock(platform, PIN)).toBe(false);
});

test('allows five more attempts after a lockout', async () => {
  const platform = await createLockedPlatform({ failureCount: 5 });

  jest.advanceTimersByTime(5 * 60_000);

  expect(await readLockStatus(platform.secretStore)).toEqual({ failureCount: 0, remainingAttemptCount: 5 });
});

test('setting the clock back does not lengthen a lockout beyond its duration', async () => {
  const platform = await createLockedPlatform({ failureCount: 5 });

  jest.setSystemTime(new Date('2026-01-01T00:00Z'));

  expect(await readLockStatus(platform.secretStore)).toMatchObject({ lockedUntilMs: Date.now() + LOCKOUT_DURATION_MS });
});

test('counts an attempt whose check was interrupted', async () => {
  const { secretStore, cryptography } = await createLockedPlatform({ failureCount: 0 });
  const failingCryptography = { ...cryptography, computeArgon2id: () => Promise.reject(new Error('Interrupted')) };

  await expect(attemptUnlock({ secretStore, cryptography: failingCryptography }, '0000')).rejects.toThrow(
    'Interrupted',
  );

  expect(await readLockStatus(secretStore)).toMatchObject({ failureCount: 1 });
});

test('hashes one PIN differently each time', async () => {
  const { cryptography } = createFakePlatform();

  const [firstHash, secondHash] = await Promise.all([hashPin(cryptography, PIN), hashPin(cryptography, PIN)]);

  expect(firstHash.digest).not.toBe(secondHash.digest);
});

test.each(['123', '1234567', '12a4'])('refuses to hash %s', async (pin) => {
  await expect(hashPin(createFakePlatform().cryptography, pin)).rejects.toThrow(RangeError);
});
