import { useServices } from '@/context/ServicesContext';
import { useStore } from '@/context/useStore';
import type { ApprovedTransfer } from '@/lib/transfers/transferService';

export function useUnconfirmedTransfer(): ApprovedTransfer | null {
  return useStore(useServices().transfers.unconfirmed);
}
