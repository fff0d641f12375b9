import { ServiceError } from './service-error';
import { createMemorySessionStore, createSessionRunner } from './session';

const refusal = new ServiceError('unauthorised', 'Refused');

function sendRequest(session: string) {
  return session === 'valid' ? Promise.resolve('data') : Promise.reject(refusal);
}

test('a stored session needs no login', async () => {
  const logIn = jest.fn();

  await createSessionRunner(createMemorySessionStore('valid'), logIn)(sendRequest);

  expect(logIn).not.toHaveBeenCalled();
});

test('parallel requests with an expired session share one login', async () => {
  const logIn = jest.fn().mockResolvedValue('valid');
  const runWithSession = createSessionRunner(createMemorySessionStore('expired'), logIn);

  const results = await Promise.all([runWithSession(sendRequest), runWithSession(sendRequest)]);

  expect(results).toEqual(['data', 'data']);
  expect(logIn).toHaveBeenCalledTimes(1);
});

test('a refused login is not repeated', async () => {
  const logIn = jest.fn().mockRejectedValue(refusal);
  const runWithSession = createSessionRunner(createMemorySessionStore(), logIn);
  await Promise.allSettled([runWithSession(sendRequest)]);

  await expect(runWithSession(sendRequest)).rejects.toMatchObject({ kind: 'unauthorised' });
  expect(logIn).toHaveBeenCalledTimes(1);
});

test('a login that timed out is tried again by the next request', async () => {
  const logIn = jest.fn().mockRejectedValueOnce(new ServiceError('timeout', 'Timed out')).mockResolvedValue('valid');
  const runWithSession = createSessionRunner(createMemorySessionStore(), logIn);
  await Promise.allSettled([runWithSession(sendRequest)]);

  await expect(runWithSession(sendRequest)).resolves.toBe('data');
});
