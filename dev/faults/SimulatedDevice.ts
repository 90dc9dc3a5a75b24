import { setTimeout } from 'node:timers/promises';

import type { Mutex } from 'async-mutex';

import { FakeKeychain } from '@/dev/fakes/FakeKeychain';
import { FakeStorage } from '@/dev/fakes/FakeStorage';
import { findOneTimeCode, listInboxMessages } from '@/dev/preview/devServerClient';
import { RequestError } from '@/lib/api/errors';
import { DeviceError, ignoreError } from '@/lib/errors';
import { createPaymentId } from '@/lib/ids';

import { AppKilledError, AppProcess } from './AppProcess';
import type { Attempt } from './checks';
import type { FaultInjector } from './FaultInjector';
import { FaultyNetwork } from './FaultyNetwork';
import type { Random } from './Random';
import type { Login } from './ServerProcess';

export const MAX_AMOUNT_MINOR = 50_000;
const MAX_PAUSE_MS = 200;
const OFFLINE_FAULTS = { wentOffline: 0.02 };
const RECONNECT_PROBABILITY = 0.08;
const CONCURRENCY_FAULTS = { backgroundTaskRan: 0.03, retryNowPressed: 0.01 };
const TAP_FAULTS = { tappedThreeTimes: 0.05 };

/** The mutex lets one device at a time read this agent's inbox. */
export type SimulatedAgent = Login & { signInMutex: Mutex };

function isExpectedError(error: unknown): boolean {
  return error instanceof RequestError || error instanceof DeviceError || error instanceof AppKilledError;
}

/** A phone that `agents` share. Its storage and keychain outlive each launch of the app. */
export class SimulatedDevice {
  readonly attempts: Attempt[] = [];
  receiptCount = 0;
  private readonly storage = new FakeStorage();
  private readonly keychain = new FakeKeychain();
  private readonly network: FaultyNetwork;
  private readonly writeRandom: Random;
  private app: AppProcess | null = null;
  private isOnline = true;

  constructor(
    private readonly apiUrl: string,
    private readonly agents: SimulatedAgent[],
    private readonly injector: FaultInjector,
    private readonly random: Random,
  ) {
    this.network = new FaultyNetwork(injector, random.createStream('network'));
    this.writeRandom = random.createStream('writes');
  }

  /** Makes collections until `isDone`, launching the app and signing in again whenever it must. */
  async collectUntil(isDone: () => boolean): Promise<void> {
    while (!isDone()) {
      await setTimeout(this.random.getInteger(0, MAX_PAUSE_MS));
      try {
        const app = this.app?.isAlive ? this.app : await this.launchApp();
        if (app.services.session.getSessionId() === null) await this.signIn(app);
        if (!isDone()) await this.collect(app);
      } catch (error) {
        if (!isExpectedError(error)) throw error;
      }
    }
  }

  /** Restarts the app, signs out, and syncs. Resolves to how many items the queue then still holds. */
  async syncSignedOut(): Promise<number> {
    this.app?.kill();
    this.isOnline = true;
    const { services } = await this.launchApp();
    await services.session.signOut('manual');
    await Promise.all([services.queue.retryNow(), this.network.waitForExtraDeliveries()]);
    const { items, unreadableCount } = services.queue.contents.getState();
    services.stop();
    return items.length + unreadableCount;
  }

  private async launchApp(): Promise<AppProcess> {
    const hardware = { storage: this.storage, keychain: this.keychain, fetch: this.network.fetch };
    const app = (this.app = new AppProcess(this.apiUrl, hardware, this.injector, this.writeRandom));
    this.setIsOnline(app, this.isOnline);
    await app.run((services) => services.start());
    void app.services.synchronise();
    return app;
  }

  private setIsOnline(app: AppProcess, isOnline: boolean): void {
    this.isOnline = isOnline;
    app.adapters.connectivity.setIsOnline(isOnline);
  }

  private async signIn(app: AppProcess): Promise<void> {
    const { email, password, signInMutex } = this.random.pickItem(this.agents);
    this.setIsOnline(app, true);
    const challenge = await signInMutex.runExclusive(async () => {
      const challengeId = await app.run(({ session }) => session.requestCode({ email, password }));
      const [message] = await listInboxMessages(this.apiUrl, email).catch(() => []);
      const code = message && findOneTimeCode(message);
      if (!code) throw new RequestError('offline');
      return { challengeId, code };
    });
    await app.run((services) => services.signIn(challenge));
  }

  private varyConditions(app: AppProcess): void {
    const goesOffline = this.isOnline && this.injector.drawFault(this.random, OFFLINE_FAULTS) !== null;
    const reconnects = !this.isOnline && this.random.getFraction() < RECONNECT_PROBABILITY;
    if (goesOffline || reconnects) this.setIsOnline(app, reconnects);

    const fault = this.injector.drawFault(this.random, CONCURRENCY_FAULTS);
    if (fault === 'backgroundTaskRan') app.services.runBackgroundSync().catch(ignoreError);
    if (fault === 'retryNowPressed') void app.services.queue.retryNow();
  }

  /** Skips the screens' limit check, so that the server's is the one under test. */
  private async collect(app: AppProcess): Promise<void> {
    this.varyConditions(app);
    await app.run(({ customerCache }) => customerCache.fill());
    const agent = this.agents.find(({ agentId }) => agentId === app.services.session.getAgentId());
    const customers = app.services.customerCache.store
      .getState()
      ?.customers.filter(({ accounts }) => accounts.length);
    if (!agent || !customers) return;
    if (customers.length === 0) return app.run(({ customerCache }) => customerCache.refresh());

    const customer = this.random.pickItem(customers);
    const account = this.random.pickItem(customer.accounts);
    const id = createPaymentId(app.adapters.crypto, Date.now());
    const amountMinor = this.random.getInteger(1, MAX_AMOUNT_MINOR);
    const input = { id, pin: agent.pin, customer, account, amountMinor };
    const content = { id, agentId: agent.agentId, accountId: account.id, amountMinor };
    const tapCount = this.injector.drawFault(this.random, TAP_FAULTS) ? 3 : 1;

    try {
      const { status } = await app.run(({ collections }) =>
        Promise.race(Array.from({ length: tapCount }, () => collections.submit(input))),
      );
      this.attempts.push({ ...content, outcome: status });
      this.receiptCount += 1;
    } catch (error) {
      const isQueued = [...this.storage.entries.keys()].some((key) => key.includes(id));
      const killedOutcome = isQueued ? 'killed_while_queued' : 'killed';
      this.attempts.push({ ...content, outcome: error instanceof AppKilledError ? killedOutcome : 'error' });
      throw error;
    }
  }
}
