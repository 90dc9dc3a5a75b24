import type { ApiClient } from '@/lib/api/client';
import { RequestError } from '@/lib/api/errors';
import { getTodayTotals, listTransactions } from '@/lib/api/transactions';
import type { ServerTotals, Transaction } from '@/lib/api/types';
import type { SessionService } from '@/lib/session/sessionService';
import type { SessionStorage } from '@/lib/session/sessionStorage';
import { createSessionValue } from '@/lib/session/sessionValue';

const RECENT_TRANSACTION_COUNT = 30;

/** The server's view of the agent's day, kept so that limits and the duplicate warning work offline. */
export function createTotalsService(api: ApiClient, session: SessionService, storage: SessionStorage) {
  const serverTotals = createSessionValue<ServerTotals | null>(session, storage, 'totals', null);
  const recentTransactions = createSessionValue<Transaction[] | null>(session, storage, 'recent', null);
  let requestCount = 0;
  let savedRequestNumber = 0;

  return {
    serverTotals,
    /** The agent's latest transactions from before this session. */
    recentTransactions,

    async refreshTotals(): Promise<ServerTotals> {
      const requestNumber = ++requestCount;
      const totals = await getTodayTotals(api);
      if (!Array.isArray(totals.transactionIds)) throw new RequestError('invalidResponse');
      if (requestNumber > savedRequestNumber) {
        savedRequestNumber = requestNumber;
        void serverTotals.save(totals);
      }
      return totals;
    },

    async refreshRecentTransactions(): Promise<void> {
      const { items } = await listTransactions(api, { scope: 'own', limit: RECENT_TRANSACTION_COUNT });
      await recentTransactions.save([...items]);
    },
  };
}
