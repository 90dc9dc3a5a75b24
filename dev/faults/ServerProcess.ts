import { type ChildProcess, execFileSync, spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';

import { isResponding, LOOPBACK_HOST } from '@/dev/scripts/network';
import { getPythonPath, PROJECT_ROOT } from '@/dev/scripts/project';

import type { Limits, StoredRow } from './checks';

const POLL_INTERVAL_MS = 100;
const POSTGRESQL_WORKER_COUNT = 3;

export interface Login {
  agentId: string;
  email: string;
  password: string;
  pin: string;
}

/** The dev server on loopback, with a throwaway database that survives `kill`. */
export class ServerProcess {
  readonly url: string;
  readonly workerCount = process.env.TEST_DATABASE_URL ? POSTGRESQL_WORKER_COUNT : 1;
  /** Responses with status 500 leave a traceback here. */
  errorOutput = '';
  private readonly dataDirectory = mkdtempSync(path.join(tmpdir(), 'fieldteller-faults-'));
  private databaseUrl = '';
  private childProcess: ChildProcess | null = null;

  constructor(private readonly port: number) {
    this.url = `http://${LOOPBACK_HOST}:${port}`;
  }

  createDatabase(agentCount: number, { transactionLimitMinor, dailyLimitMinor }: Limits): Login[] {
    const parameters = [this.dataDirectory, agentCount, transactionLimitMinor, dailyLimitMinor].map(String);
    const { databaseUrl, logins } = JSON.parse(this.runDatabaseCommand('create', ...parameters));
    this.databaseUrl = databaseUrl;
    return logins;
  }

  async start(): Promise<void> {
    const options = [
      ['--port', String(this.port)],
      ['--data-directory', this.dataDirectory],
      ['--database-url', this.databaseUrl],
      ['--workers', String(this.workerCount)],
    ].flat();
    // `detached` gives the server a process group, so that one signal reaches all of its workers.
    const childProcess = spawn(getPythonPath(), ['-m', 'dev.server', ...options], {
      cwd: PROJECT_ROOT,
      detached: true,
      stdio: ['ignore', 'ignore', 'pipe'],
    });
    this.childProcess = childProcess;
    childProcess.stderr.on('data', (chunk) => (this.errorOutput += chunk));

    while (!(await isResponding(`${this.url}/health`))) {
      if (childProcess.exitCode !== null) throw new Error(`The server exited at start:\n${this.errorOutput}`);
      await setTimeout(POLL_INTERVAL_MS);
    }
  }

  /** Sends SIGKILL synchronously, and resolves when the server and its workers have exited. */
  async kill(): Promise<void> {
    const { childProcess } = this;
    this.childProcess = null;
    if (!childProcess?.pid || childProcess.exitCode !== null) return;
    process.kill(-childProcess.pid, 'SIGKILL');
    await once(childProcess, 'close');
  }

  exportTransactions(): StoredRow[] {
    return JSON.parse(this.runDatabaseCommand('export'));
  }

  /** Returns the output of `fieldteller verify-ledger` when it fails, and null when it passes. */
  findLedgerProblem(): string | null {
    const commandPath = path.join(path.dirname(getPythonPath()), 'fieldteller');
    const { status, stdout, stderr, error } = spawnSync(
      commandPath,
      ['verify-ledger'],
      this.getCommandOptions(),
    );
    if (error) throw error;
    return status === 0 ? null : `verify-ledger exited with status=${status}: ${stdout}${stderr}`;
  }

  /** Synchronous, so that it can run in an `exit` handler. */
  dispose(): void {
    void this.kill();
    if (this.databaseUrl && process.env.TEST_DATABASE_URL) this.runDatabaseCommand('drop');
    rmSync(this.dataDirectory, { recursive: true, force: true, maxRetries: 3 });
  }

  private runDatabaseCommand(...parameters: string[]): string {
    return execFileSync(
      getPythonPath(),
      ['-m', 'dev.faults.database', ...parameters],
      this.getCommandOptions(),
    );
  }

  private getCommandOptions() {
    const env = { ...process.env, DATABASE_URL: this.databaseUrl, DATA_DIRECTORY: this.dataDirectory };
    return { cwd: PROJECT_ROOT, env, encoding: 'utf8', maxBuffer: Infinity } as const;
  }
}
