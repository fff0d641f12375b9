import { pollTask, TASK_TIMEOUT_MS } from './poll-task';
import { ServiceError } from './service-error';

const hasEnded = (status: string) => status === 'stopped';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function runPolling(fetchTask: () => Promise<string>) {
  const [status] = await Promise.all([pollTask(fetchTask, hasEnded), jest.runAllTimersAsync()]);
  return status;
}

test('keeps polling after a lost connection', async () => {
  const fetchTask = jest.fn<Promise<string>, []>().mockResolvedValue('stopped');
  fetchTask.mockRejectedValueOnce(new ServiceError('unreachable', 'The connection failed'));

  expect(await runPolling(fetchTask)).toBe('stopped');
});

test('stops at a refused credential', async () => {
  const error = new ServiceError('unauthorised', 'The credential was refused');

  await expect(runPolling(() => Promise.reject(error))).rejects.toBe(error);
});

test('times out when the task never ends', async () => {
  await expect(runPolling(async () => 'running')).rejects.toMatchObject({ kind: 'timeout' });
});

test('fetches the task once more after a request that outlasted the deadline', async () => {
  const fetchTask = jest.fn<Promise<string>, []>().mockResolvedValue('stopped');
  fetchTask.mockImplementationOnce(() => {
    jest.setSystemTime(Date.now() + TASK_TIMEOUT_MS);
    return Promise.reject(new ServiceError('timeout', 'The request did not finish'));
  });

  expect(await runPolling(fetchTask)).toBe('stopped');
});
