import { type QueryClient, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useAdapters } from '@/context/AdaptersContext';
import { useServices } from '@/context/ServicesContext';
import { openLiveConnection } from '@/lib/live/connection';
import { createTopicRefresher } from '@/lib/live/topicRefresher';
import { type Topic, TOPICS } from '@/lib/live/topics';

/** `customers` downloads the customer cache, which is too large to repeat at every reconnect. */
const CATCH_UP_TOPICS = TOPICS.filter((topic) => topic !== 'customers');

/** A request in flight may predate the change, so it finishes first and is then repeated. */
async function refreshTopic(queryClient: QueryClient, topic: Topic): Promise<void> {
  await queryClient.refetchQueries({ queryKey: [topic], fetchStatus: 'fetching' }, { cancelRefetch: false });
  await queryClient.invalidateQueries({ queryKey: [topic] });
}

/** Refetches the queries that the server reports as stale, for as long as the caller is mounted. */
export function useLiveUpdates(): void {
  const adapters = useAdapters();
  const { api, apiUrl, isLive, isOnline } = useServices();
  const queryClient = useQueryClient();

  useEffect(() => {
    const refresher = createTopicRefresher((topic) => refreshTopic(queryClient, topic));
    const closeConnection = openLiveConnection({
      apiUrl,
      isOnline,
      createWebSocket: (url) => adapters.createWebSocket(url),
      getAccessToken: api.getAccessToken,
      onSubscribed() {
        isLive.setState(true);
        refresher.markStale(CATCH_UP_TOPICS);
      },
      onDisconnected: () => isLive.setState(false),
      onTopics: refresher.markStale,
      // The profile request's 401 signs the agent out; a token that had only expired does not.
      onUnauthorised: () => refresher.markStale(['profile']),
    });
    return () => {
      closeConnection();
      refresher.stop();
    };
  }, [adapters, api, apiUrl, isLive, isOnline, queryClient]);
}
