import { coalesceCalls } from './coalesce-calls';

test('runs the task once more for any number of calls during a run', async () => {
  const runTask = jest.fn(() => Promise.resolve());
  const requestRun = coalesceCalls(runTask);

  await Promise.all([requestRun(), requestRun(), requestRun()]);

  expect(runTask).toHaveBeenCalledTimes(2);
});
