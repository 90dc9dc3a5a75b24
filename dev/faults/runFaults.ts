/**
 * Drives the app's real queue and API client against a real server under injected faults, then checks
 * that every approved collection is recorded exactly once.
 *
 * Usage: npm run test:faults [-- --quick] [--seed TEXT]
 * The seed fixes each device's choices; how devices and the server interleave still varies between runs.
 */
import { setTimeout as waitFor } from 'node:timers/promises';
import { parseArgs } from 'node:util';

import { Mutex } from 'async-mutex';

import { findFreePort } from '@/dev/scripts/network';
import { exitWithMessage } from '@/dev/scripts/project';

import { findLimitProblems, findRecordingProblems, type Limits } from './checks';
import { FaultInjector } from './FaultInjector';
import { Random } from './Random';
import { type Login, ServerProcess } from './ServerProcess';
import { MAX_AMOUNT_MINOR, SimulatedDevice } from './SimulatedDevice';

const FULL_RUN = { deviceCount: 20, collectionCount: 10_000, serverKillCount: 5, timeoutMs: 900_000 };
const QUICK_RUN = { deviceCount: 8, collectionCount: 400, serverKillCount: 1, timeoutMs: 180_000 };
const POLL_INTERVAL_MS = 20;
const MAX_PROBLEMS_SHOWN = 20;

type RunSize = typeof FULL_RUN;

/** Low enough that some amounts and most agents' days reach them. */
function getLimits({ deviceCount, collectionCount }: RunSize): Limits {
  const meanDailyTotalMinor = (collectionCount / deviceCount) * (MAX_AMOUNT_MINOR / 2);
  return {
    transactionLimitMinor: Math.round(MAX_AMOUNT_MINOR * 0.98),
    dailyLimitMinor: Math.round(meanDailyTotalMinor * 0.8),
  };
}

/** Each device is shared by two agents, and each agent uses two devices. */
function createDevices(
  apiUrl: string,
  logins: Login[],
  injector: FaultInjector,
  random: Random,
): SimulatedDevice[] {
  const agents = logins.map((login) => ({ ...login, signInMutex: new Mutex() }));
  return agents.map((_, index) => {
    const deviceAgents = [...agents, ...agents].slice(index, index + 2);
    return new SimulatedDevice(apiUrl, deviceAgents, injector, random.createStream(`device ${index}`));
  });
}

async function collectUnderFaults(
  { collectionCount, serverKillCount }: RunSize,
  server: ServerProcess,
  devices: SimulatedDevice[],
  injector: FaultInjector,
): Promise<void> {
  const countReceipts = () => devices.reduce((sum, device) => sum + device.receiptCount, 0);
  let restartCount = 0;

  // The server is killed only after it has been up for a share of the collections, however slowly it starts.
  async function killServerRepeatedly(): Promise<void> {
    const receiptsBetweenKills = collectionCount / (serverKillCount + 1) / 2;
    while (restartCount < serverKillCount) {
      const killAtCount = countReceipts() + receiptsBetweenKills;
      while (countReceipts() < killAtCount) await waitFor(POLL_INTERVAL_MS);
      await server.kill();
      injector.countFault('serverKilled');
      await server.start();
      restartCount += 1;
    }
  }

  const isDone = () => countReceipts() >= collectionCount && restartCount === serverKillCount;
  await Promise.all([killServerRepeatedly(), ...devices.map((device) => device.collectUntil(isDone))]);
}

function countValues(values: string[]): Map<string, number> {
  const counts = new Map<string, number>();
  values.forEach((value) => counts.set(value, (counts.get(value) ?? 0) + 1));
  return counts;
}

function printCounts(title: string, counts: Map<string, number>): void {
  console.log(`\n${title}`);
  for (const [name, count] of [...counts].sort()) console.log(`${String(count).padStart(8)}  ${name}`);
}

async function runFaults(size: RunSize, seed: string): Promise<string[]> {
  const server = new ServerProcess(await findFreePort());
  process.on('exit', () => server.dispose());
  const databaseName = process.env.TEST_DATABASE_URL ? 'PostgreSQL' : 'SQLite';
  console.log(
    `seed=${seed} devices=${size.deviceCount} database=${databaseName} workers=${server.workerCount}`,
  );

  const limits = getLimits(size);
  const injector = new FaultInjector();
  const devices = createDevices(
    server.url,
    server.createDatabase(size.deviceCount, limits),
    injector,
    new Random(seed),
  );
  await server.start();
  await collectUnderFaults(size, server, devices, injector);

  injector.isEnabled = false;
  const queuedCounts = await Promise.all(devices.map((device) => device.syncSignedOut()));
  await server.kill();

  const attempts = devices.flatMap((device) => device.attempts);
  const rows = server.exportTransactions();
  printCounts('Faults injected', injector.counts);
  printCounts(`What agents saw (${attempts.length})`, countValues(attempts.map(({ outcome }) => outcome)));
  printCounts(`Stored (${rows.length})`, countValues(rows.map((row) => row.failureReason ?? row.status)));

  return [
    ...findRecordingProblems(attempts, rows),
    ...findLimitProblems(rows, limits),
    ...queuedCounts.map((count, index) =>
      count > 0 ? `device ${index}: ${count} items still queued` : null,
    ),
    server.findLedgerProblem(),
    server.errorOutput.includes('Traceback')
      ? `the server raised:\n${server.errorOutput.slice(-4_000)}`
      : null,
  ].filter((problem) => problem !== null);
}

async function main(): Promise<void> {
  const { values } = parseArgs({ options: { quick: { type: 'boolean' }, seed: { type: 'string' } } });
  const size = values.quick ? QUICK_RUN : FULL_RUN;
  setTimeout(() => exitWithMessage(`The run exceeded timeoutMs=${size.timeoutMs}.`), size.timeoutMs);
  // Without a handler, a signal would end this process without the `exit` event and leave the server running.
  for (const signal of ['SIGINT', 'SIGTERM'])
    process.on(signal, () => exitWithMessage(`Stopped by ${signal}.`));

  const problems = await runFaults(size, values.seed ?? '1');
  const duration = `${Math.round(process.uptime())} s`;
  if (problems.length > 0) {
    const shown = problems.slice(0, MAX_PROBLEMS_SHOWN).join('\n');
    exitWithMessage(`\n${shown}\n\nFAILED with ${problems.length} problems (${duration}).`);
  }
  console.log(
    `\nPassed (${duration}): nothing lost or duplicated, no limit passed, and the ledger is consistent.`,
  );
  process.exit(0);
}

void main();
