import { useServices } from '@/context/ServicesContext';
import { useStore } from '@/context/useStore';

export function useIsOnline(): boolean {
  return useStore(useServices().isOnline);
}
