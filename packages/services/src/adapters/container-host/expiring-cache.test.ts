import { noop } from 'es-toolkit/function/noop';

import { createExpiringCache } from './expiring-cache';

beforeEach(() => jest.useFakeTimers());

test('loads a value once for concurrent calls', async () => {
  const getValue = createExpiringCache<number>(1_000);

  expect(await Promise.all([getValue('key', async () => 1), getValue('key', async () => 2)])).toEqual([1, 1]);
});

test('loads a value again after its lifetime', async () => {
  const getValue = createExpiringCache<number>(1_000);
  await getValue('key', async () => 1);

  jest.advanceTimersByTime(1_000);

  expect(await getValue('key', async () => 2)).toBe(2);
});

test('does not keep a failure', async () => {
  const getValue = createExpiringCache<number>(1_000);
  await getValue('key', () => Promise.reject(new Error('The load failed'))).catch(noop);

  expect(await getValue('key', async () => 2)).toBe(2);
});
