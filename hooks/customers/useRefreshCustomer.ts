import { useQueryClient } from '@tanstack/react-query';

/** Returns a function that refetches everything that the customer's screen shows. */
export function useRefreshCustomer(customerId: string): () => Promise<void> {
  const queryClient = useQueryClient();
  return () =>
    queryClient.refetchQueries({
      type: 'active',
      predicate: ({ queryHash }) => queryHash.includes(customerId),
    });
}
