import type { BackgroundTaskAdapter } from '@/lib/adapters';

export class FakeBackgroundTask implements BackgroundTaskAdapter {
  isScheduled = false;
  private definedTask: (() => Promise<void>) | null = null;

  defineTask = (runTask: () => Promise<void>): void => {
    this.definedTask = runTask;
  };

  scheduleTask = async (): Promise<void> => {
    this.isScheduled = true;
  };

  /** Runs the defined task once, as the operating system would. */
  runTask = async (): Promise<void> => {
    if (!this.definedTask) throw new Error('defineTask must be called before runTask');
    await this.definedTask();
  };
}
