import type { Adapters } from '@/lib/adapters';
import { getProfile } from '@/lib/api/auth';
import { createApiClient } from '@/lib/api/client';
import { createTransport } from '@/lib/api/transport';
import type { Transaction } from '@/lib/api/types';
import { deduplicateById } from '@/lib/arrays';
import { createBrandingService } from '@/lib/branding';
import { createConnectivity } from '@/lib/connectivity';
import { createCustomerCache } from '@/lib/customers/customerCache';
import { ignoreError } from '@/lib/errors';
import { createPinService } from '@/lib/pin/pinService';
import { createCollectionService } from '@/lib/queue/collectionService';
import { createQueueService } from '@/lib/queue/queueService';
import { createQueueStore } from '@/lib/queue/queueStore';
import { createSessionService } from '@/lib/session/sessionService';
import { createSessionStorage } from '@/lib/session/sessionStorage';
import { createSessionValue } from '@/lib/session/sessionValue';
import { createEncryptedStorage } from '@/lib/storage/encryptedStorage';
import { createStore } from '@/lib/store';
import { createTotalsService } from '@/lib/totals/totalsService';
import { createTransferService } from '@/lib/transfers/transferService';

export type ServiceAdapters = Pick<
  Adapters,
  'keychain' | 'storage' | 'crypto' | 'fetch' | 'connectivity' | 'haptics'
> & { files: Pick<Adapters['files'], 'clearTemporaryFiles'> };

export type Services = ReturnType<typeof createServices>;

/** Composes the app's state and its synchronisation without React, for the screens and the background task. */
export function createServices(options: { apiUrl: string; adapters: ServiceAdapters }) {
  const { adapters } = options;
  const apiUrl = options.apiUrl.replace(/\/+$/, '');

  const transport = createTransport(apiUrl, adapters.fetch);
  const connectivity = createConnectivity(adapters.connectivity);
  const encryptedStorage = createEncryptedStorage(adapters);
  const sessionStorage = createSessionStorage(adapters, encryptedStorage);
  const session = createSessionService(transport, sessionStorage, adapters.haptics);
  const api = createApiClient(transport, session);
  const branding = createBrandingService(apiUrl, transport, adapters.storage);
  const pin = createPinService(adapters, api, session);
  const customerCache = createCustomerCache(api, session, sessionStorage);
  const totals = createTotalsService(api, session, sessionStorage);
  const transfers = createTransferService(api, session, sessionStorage);

  const storedTransactions = createSessionValue<Transaction[]>(session, sessionStorage, 'stored', []);
  const queueStore = createQueueStore(encryptedStorage);
  const queue = createQueueService({
    store: queueStore,
    api,
    transport,
    connectivity,
    onStored: keepOwnTransactions,
  });
  const collections = createCollectionService({ session, pin, queue, branding, storedTransactions });

  let startup: Promise<void> | null = null;

  async function keepOwnTransactions(transactions: Transaction[]): Promise<void> {
    const own = transactions.filter((transaction) => transaction.agentId === session.getAgentId());
    if (own.length > 0)
      await storedTransactions.save(deduplicateById([...storedTransactions.getState(), ...own]));
  }

  async function refreshProfile(): Promise<void> {
    await session.updateProfile(await getProfile(api));
  }

  /** Downloads what offline work needs and the session does not have yet. */
  async function fillSessionCaches(): Promise<void> {
    await Promise.allSettled([
      totals.recentTransactions.getState() ?? totals.refreshRecentTransactions(),
      customerCache.fill(),
    ]);
  }

  async function restoreState(): Promise<void> {
    await Promise.all([connectivity.refresh(), branding.load(), queueStore.load().catch(ignoreError)]);
    await session.restore();
    await pin.enforceLock();
  }

  /** Restores the state from the device, without the network. Later calls share the first one's result. */
  function start(): Promise<void> {
    return (startup ??= restoreState());
  }

  /** Runs at launch, on foreground and on reconnect. Never rejects. */
  async function synchronise(): Promise<void> {
    await start();
    session.inactivity.checkExpiry();
    const sessionTasks = session.getSessionId()
      ? [refreshProfile(), pin.reportFailures(), fillSessionCaches()]
      : [];
    await Promise.allSettled([queue.sync(), branding.refresh(), ...sessionTasks]);
  }

  /** Resolves as soon as the agent is signed in; the downloads and retries continue in the background. */
  async function signIn(challenge: { challengeId: string; code: string }): Promise<void> {
    await session.verifyCode(challenge);
    void Promise.allSettled([queue.retryNow(), branding.refresh(), fillSessionCaches()]);
  }

  /** Rejects when items are still queued afterwards, which the background task reports as a failure. */
  async function runBackgroundSync(): Promise<void> {
    await start();
    session.inactivity.checkExpiry();
    await queue.sync();
    const itemCount = queueStore.getItems().length;
    if (itemCount > 0) throw new Error(`Background sync ended with itemCount=${itemCount} still queued`);
  }

  const unsubscribeFromConnectivity = connectivity.isOnline.subscribe(() => {
    if (startup && connectivity.isOnline.getState()) void synchronise();
  });

  /** Cancels every timer and subscription. */
  function stop(): void {
    unsubscribeFromConnectivity();
    connectivity.stop();
    queue.stop();
    session.inactivity.stop();
  }

  return {
    apiUrl,
    api,
    clock: { getServerTimeMs: session.getServerTimeMs },
    isOnline: connectivity.isOnline,
    /** Whether the live connection is subscribed, so that the server reports each change. */
    isLive: createStore(false),
    session,
    branding,
    pin,
    customerCache,
    totals,
    queue,
    collections,
    transfers,
    start,
    stop,
    signIn,
    synchronise,
    refreshProfile,
    runBackgroundSync,
  };
}
