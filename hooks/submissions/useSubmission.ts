import { skipToken, useQuery } from '@tanstack/react-query';

import { useApi } from '@/context/ServicesContext';
import { getSubmission } from '@/lib/api/submissions';

export function useSubmission(id: string | undefined) {
  const api = useApi();
  return useQuery({
    queryKey: ['submissions', 'detail', id],
    queryFn: id ? () => getSubmission(api, id) : skipToken,
  });
}
