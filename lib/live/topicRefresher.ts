import { ignoreError } from '@/lib/errors';
import type { Topic } from '@/lib/live/topics';

export const MIN_REFRESH_INTERVAL_MS = 2_000;

/**
 * Runs one refresh of a topic at a time, and merges the requests that arrive meanwhile into one more.
 * Otherwise a busy branch would restart a slow download with every message, and it would never finish.
 */
export function createTopicRefresher(refreshTopic: (topic: Topic) => Promise<unknown>) {
  const staleTopics = new Set<Topic>();
  const refreshingTopics = new Set<Topic>();

  async function refreshWhileStale(topic: Topic): Promise<void> {
    refreshingTopics.add(topic);
    while (staleTopics.delete(topic)) {
      await refreshTopic(topic).catch(ignoreError);
      await new Promise((resolve) => setTimeout(resolve, MIN_REFRESH_INTERVAL_MS));
    }
    refreshingTopics.delete(topic);
  }

  return {
    markStale(topics: readonly Topic[]): void {
      for (const topic of topics) {
        staleTopics.add(topic);
        if (!refreshingTopics.has(topic)) void refreshWhileStale(topic);
      }
    },
    stop: (): void => staleTopics.clear(),
  };
}
