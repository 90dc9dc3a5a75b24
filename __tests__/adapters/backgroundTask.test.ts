import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { backgroundTask } from '@/adapters/backgroundTask';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  ...jest.requireActual('expo-background-task'),
  registerTaskAsync: jest.fn(),
}));

function defineExecutor(runTask) {
  backgroundTask.defineTask(runTask);
  const [taskName, execute] = defineTask.mock.lastCall;
  return { taskName, execute };
}

it('reports success when the task resolves', async () => {
  const { execute } = defineExecutor(async () => {});

  await expect(execute()).resolves.toBe(BackgroundTaskResult.Success);
});

it('reports failure when the task rejects', async () => {
  const { execute } = defineExecutor(() => Promise.reject(new Error('sync failed')));

  await expect(execute()).resolves.toBe(BackgroundTaskResult.Failed);
});

it('schedules the defined task every 15 minutes', async () => {
  const { taskName } = defineExecutor(async () => {});

  await backgroundTask.scheduleTask();

  expect(registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 15 });
});
