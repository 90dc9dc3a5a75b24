import { useMutation } from '@tanstack/react-query';

import { useServices } from '@/context/ServicesContext';

export function useSubmitCollection() {
  return useMutation({ mutationFn: useServices().collections.submit });
}
