import BackgroundFetch from 'react-native-background-fetch';

import { scheduleBackgroundTask } from './backgroundTask';

jest.mock('react-native-background-fetch', () => ({
  configure: jest.fn(async () => {}),
  finish: jest.fn(),
  registerHeadlessTask: jest.fn(),
}));

async function scheduleTask(task) {
  await scheduleBackgroundTask(task);
  const [, onEvent, onTimeout] = BackgroundFetch.configure.mock.lastCall;
  const [onHeadlessEvent] = BackgroundFetch.registerHeadlessTask.mock.lastCall;
  return { onEvent, onTimeout, onHeadlessEvent };
}

test('finishes a headless event after running the task', async () => {
  const task = jest.fn(async () =>
    expect(BackgroundFetch.finish).not.toHaveBeenCalled(),
  );
  const { onHeadlessEvent } = await scheduleTask(task);

  await onHeadlessEvent({ taskId: 'task-1', timeout: false });

  expect(task).toHaveBeenCalled();
  expect(BackgroundFetch.finish).toHaveBeenCalledWith('task-1');
});

test('finishes an event whose task fails', async () => {
  const { onEvent } = await scheduleTask(() =>
    Promise.reject(new Error('storage full')),
  );

  await expect(onEvent('task-1')).rejects.toThrow('storage full');

  expect(BackgroundFetch.finish).toHaveBeenCalledWith('task-1');
});

test('finishes an event that times out', async () => {
  const { onTimeout } = await scheduleTask(jest.fn());

  onTimeout('task-1');

  expect(BackgroundFetch.finish).toHaveBeenCalledWith('task-1');
});

test('does not rerun the task on a headless timeout', async () => {
  const task = jest.fn();
  const { onHeadlessEvent } = await scheduleTask(task);

  await onHeadlessEvent({ taskId: 'task-1', timeout: true });

  expect(task).not.toHaveBeenCalled();
});

test('resolves when background refresh is denied', async () => {
  BackgroundFetch.configure.mockRejectedValueOnce(new Error('1'));

  await expect(scheduleBackgroundTask(jest.fn())).resolves.toBeUndefined();
});
