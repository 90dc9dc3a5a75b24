import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import type { BackgroundTaskAdapter } from '@/lib/adapters';

const TASK_NAME = 'sync-queue';
// The shortest interval that Android allows; the library's default is 12 hours.
const MINIMUM_INTERVAL_MINUTES = 15;

export const backgroundTask: BackgroundTaskAdapter = {
  defineTask(runTask) {
    defineTask(TASK_NAME, () =>
      runTask().then(
        () => BackgroundTaskResult.Success,
        () => BackgroundTaskResult.Failed,
      ),
    );
  },
  scheduleTask: () => registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES }),
};
