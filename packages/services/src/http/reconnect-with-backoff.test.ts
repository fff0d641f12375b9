import { reconnectWithBackoff } from './reconnect-with-backoff';

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.useRealTimers());

function startFailingStream() {
  const abortController = new AbortController();
  const attemptTimesSec: number[] = [];
  const runStream = async () => {
    attemptTimesSec.push(Date.now() / 1_000);
    throw new Error('Connection refused');
  };
  void reconnectWithBackoff(runStream, abortController.signal, jest.fn());
  return { abortController, attemptTimesSec };
}

test('doubles the delay up to 30 seconds', async () => {
  const { attemptTimesSec } = startFailingStream();

  await jest.advanceTimersByTimeAsync(100_000);

  expect(attemptTimesSec).toEqual([0, 1, 3, 7, 15, 31, 61, 91]);
});

test('stops when the signal aborts', async () => {
  const { abortController, attemptTimesSec } = startFailingStream();

  abortController.abort();
  await jest.advanceTimersByTimeAsync(100_000);

  expect(attemptTimesSec).toEqual([0]);
});
