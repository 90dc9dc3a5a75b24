import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { useServices } from '@/context/ServicesContext';

/** An image source that carries the access token. After a failure, any refetch tries the photo again. */
export function usePhotoSource(url: string) {
  const { api, apiUrl } = useServices();
  const [failedUpdatedAt, setFailedUpdatedAt] = useState<number | null>(null);
  const query = useQuery({
    queryKey: ['photos', url],
    queryFn: async () => ({
      uri: `${apiUrl}${url}`,
      // The token changes, so it must not be part of the memory cache's key.
      cacheKey: url,
      headers: { Authorization: `Bearer ${await api.getAccessToken()}` },
    }),
    gcTime: 0,
  });

  return {
    source: query.data,
    hasFailed: query.isLoadingError || failedUpdatedAt === query.dataUpdatedAt,
    reportFailure: () => setFailedUpdatedAt(query.dataUpdatedAt),
    retry: () => void query.refetch().then(() => setFailedUpdatedAt(null)),
  };
}
