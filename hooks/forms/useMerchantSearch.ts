import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useDebounce } from 'use-debounce';

import { useApi } from '@/context/ServicesContext';
import { searchMerchants } from '@/lib/api/applications';

const DEBOUNCE_MS = 300;

/** The first page of the branch's merchants that are not rejected and match `searchText`. */
export function useMerchantSearch(searchText: string) {
  const api = useApi();
  const [debouncedText] = useDebounce(searchText.trim(), DEBOUNCE_MS);
  const query = useQuery({
    queryKey: ['merchants', 'search', debouncedText],
    queryFn: ({ signal }) => searchMerchants(api, debouncedText, signal),
    placeholderData: keepPreviousData,
  });
  return { query, isSearching: query.isPlaceholderData || debouncedText !== searchText.trim() };
}
