import { setImmediate as flushPromises } from 'node:timers/promises';

import { coalesceCalls } from './coalesce-calls';

test('runs the task once more for any number of calls during a run', async () => {
  const runTask = jest.fn(() => Promise.resolve());
  const requestRun = coalesceCalls(runTask);

  requestRun();
  requestRun();
  requestRun();
  await flushPromises();

  expect(runTask).toHaveBeenCalledTimes(2);
});
