import { createSerialTask } from './createSerialTask';

test('calls during a run share one further run', async () => {
  let finishFirstRun;
  const task = jest
    .fn()
    .mockReturnValueOnce(new Promise(resolve => (finishFirstRun = resolve)));
  const runTask = createSerialTask(task);
  runTask();
  await Promise.resolve();

  const laterCalls = [runTask(), runTask()];
  finishFirstRun();
  await Promise.all(laterCalls);

  expect(task).toHaveBeenCalledTimes(2);
});

test('a failed run does not fail the next one', async () => {
  const runTask = createSerialTask(
    jest.fn().mockRejectedValueOnce(new Error('failure')),
  );
  await expect(runTask()).rejects.toThrow('failure');

  await expect(runTask()).resolves.toBeUndefined();
});
