import { execFileSync, spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';

import { listInboxMessages, putFaults, type Faults, type InboxMessage } from '@/dev/preview/devServerClient';
import { findFreePort, isResponding, LOOPBACK_HOST } from '@/dev/scripts/network';
import { getPythonPath, PROJECT_ROOT } from '@/dev/scripts/project';

import { receiveCode } from './inbox';

const POLL_INTERVAL_MS = 50;

/** One `python -m dev.server` process on its own port and data directory. */
export class DevServer {
  /** Everything that the process has printed. */
  output = '';
  readonly url: string;
  private childProcess: ChildProcess | null = null;

  constructor(
    readonly port: number,
    readonly dataDirectory: string,
  ) {
    this.url = `http://${LOOPBACK_HOST}:${port}`;
  }

  /** Starts a server on a fresh copy of the database that the global setup seeded. */
  static async startSeeded(): Promise<DevServer> {
    const dataDirectory = await mkdtemp(path.join(tmpdir(), 'fieldteller-server-'));
    await cp(process.env.E2E_SEED_DIRECTORY!, dataDirectory, { recursive: true });
    const server = new DevServer(await findFreePort(), dataDirectory);
    await server.start();
    return server;
  }

  /** Starts a server whose database holds only the administrator. */
  static async startEmpty(): Promise<DevServer> {
    const dataDirectory = await mkdtemp(path.join(tmpdir(), 'fieldteller-server-'));
    const server = new DevServer(await findFreePort(), dataDirectory);
    await server.start(['--empty-bank']);
    return server;
  }

  async start(extraArguments: string[] = []): Promise<void> {
    const childProcess = spawn(
      getPythonPath(),
      [
        '-u',
        '-m',
        'dev.server',
        '--port',
        String(this.port),
        '--data-directory',
        this.dataDirectory,
        ...extraArguments,
      ],
      { cwd: PROJECT_ROOT },
    );
    this.childProcess = childProcess;
    childProcess.stdout.on('data', (chunk) => (this.output += chunk));
    childProcess.stderr.on('data', (chunk) => (this.output += chunk));

    while (!(await isResponding(`${this.url}/health`))) {
      if (!this.isRunning) throw new Error(`dev server on port ${this.port} exited:\n${this.output}`);
      await setTimeout(POLL_INTERVAL_MS);
    }
  }

  /** Kills the process, as a crash would, and keeps the data so that `start` can follow. */
  async stop(): Promise<void> {
    if (!this.childProcess || !this.isRunning) return;
    this.childProcess.kill('SIGKILL');
    await once(this.childProcess, 'exit');
  }

  async dispose(): Promise<void> {
    await this.stop();
    await rm(this.dataDirectory, { recursive: true, force: true });
  }

  /** Returns the output of `fieldteller verify-ledger`, and throws when it exits with a failure. */
  verifyLedger(): string {
    const env = { ...process.env, DATA_DIRECTORY: this.dataDirectory };
    return execFileSync(getPythonPath(), ['-m', 'fieldteller', 'verify-ledger'], {
      cwd: PROJECT_ROOT,
      env,
      encoding: 'utf8',
    });
  }

  setFaults(faults: Faults): Promise<void> {
    return putFaults(this.url, faults);
  }

  listMessages(recipient: string): Promise<InboxMessage[]> {
    return listInboxMessages(this.url, recipient);
  }

  /** Runs `requestCode`, and returns the one-time code that it causes to be sent to `recipient`. */
  receiveCode(recipient: string, requestCode: () => Promise<unknown>): Promise<string> {
    return receiveCode(this, recipient, requestCode);
  }

  private get isRunning(): boolean {
    return this.childProcess?.exitCode === null && this.childProcess.signalCode === null;
  }
}
