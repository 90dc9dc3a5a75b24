import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { useAgent } from '@/context/SessionContext';
import { useCustomer } from '@/hooks/customers/useCustomer';
import { useBranchAgents } from '@/hooks/history/useBranchAgents';
import { useFormatters } from '@/hooks/useFormatters';
import { useToday } from '@/hooks/useToday';
import { listFilterChips } from '@/lib/history/filterChips';
import {
  createQueryFilters,
  type HistoryFilters,
  type HistoryScope,
  NO_FILTERS,
} from '@/lib/history/filters';

/** Starts from the route's `customerId` and, for a supervisor, its `scope` and `agentId`. */
export function useHistoryFilters() {
  const params = useLocalSearchParams<{ customerId?: string; agentId?: string; scope?: string }>();
  const isSupervisor = useAgent().role === 'supervisor';
  const { formatCalendarDate, formatMoney } = useFormatters();
  const today = useToday();

  const [selectedScope, setSelectedScope] = useState<HistoryScope>(
    params.scope === 'branch' || params.agentId ? 'branch' : 'own',
  );
  const [selectedFilters, setFilters] = useState<HistoryFilters>({
    ...NO_FILTERS,
    customerId: params.customerId ?? null,
    agentId: params.agentId ?? null,
  });
  const scope = isSupervisor ? selectedScope : 'own';
  const agentId = scope === 'branch' ? selectedFilters.agentId : null;

  const { customerId, customerName: selectedName } = selectedFilters;
  const { customer } = useCustomer(customerId && !selectedName ? customerId : undefined);
  const customerName = selectedName ?? customer?.fullName;
  const agentName = useBranchAgents(agentId !== null).data?.find(({ id }) => id === agentId)?.name;

  const filters: HistoryFilters = { ...selectedFilters, agentId, customerName: customerName ?? null };
  const chips = listFilterChips(filters, { customerName, agentName, formatCalendarDate, formatMoney });

  return {
    scope,
    canSwitchScope: isSupervisor,
    filters,
    chips,
    hasFilters: chips.length > 0 || filters.type !== null,
    queryFilters: createQueryFilters(scope, filters, today),
    setScope: (nextScope: HistoryScope): void => setSelectedScope(nextScope),
    changeFilters: (changes: Partial<HistoryFilters>): void => setFilters({ ...filters, ...changes }),
    clearFilters: (): void => setFilters(NO_FILTERS),
  };
}
