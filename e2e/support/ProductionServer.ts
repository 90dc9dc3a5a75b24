import { execFile, spawn, type ChildProcess } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { get } from 'node:https';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { promisify } from 'node:util';

import type { InboxMessage } from '@/dev/preview/devServerClient';
import { findFreePort, LOOPBACK_HOST } from '@/dev/scripts/network';
import { getPythonPath } from '@/dev/scripts/project';

import { receiveCode } from './inbox';
import { MailServer } from './MailServer';

const POLL_INTERVAL_MS = 50;
const CERTIFICATE_FILE = 'certificate.pem';
const KEY_FILE = 'key.pem';

const runProgram = promisify(execFile);

async function createCertificate(directory: string): Promise<{ certificate: Buffer; key: Buffer }> {
  const opensslArguments = [
    ...['req', '-x509', '-newkey', 'rsa:2048', '-nodes', '-days', '1'],
    ...['-subj', `/CN=${LOOPBACK_HOST}`, '-addext', `subjectAltName=IP:${LOOPBACK_HOST}`],
    ...['-out', CERTIFICATE_FILE, '-keyout', KEY_FILE],
  ];
  await runProgram('openssl', opensslArguments, { cwd: directory });
  return {
    certificate: await readFile(path.join(directory, CERTIFICATE_FILE)),
    key: await readFile(path.join(directory, KEY_FILE)),
  };
}

/** The `fieldteller` command with production settings, a certificate, an SMTP server and no data. */
export class ProductionServer {
  /** Everything that `serve` has printed. */
  output = '';
  private childProcess: ChildProcess | null = null;

  private constructor(
    readonly url: string,
    readonly mailServer: MailServer,
    private readonly directory: string,
    private readonly certificate: Buffer,
    private readonly environment: NodeJS.ProcessEnv,
  ) {}

  static async create(): Promise<ProductionServer> {
    const directory = await mkdtemp(path.join(tmpdir(), 'fieldteller-production-'));
    const { certificate, key } = await createCertificate(directory);
    const mailServer = new MailServer(certificate, key);
    const smtpPort = await mailServer.start();
    const url = `https://${LOOPBACK_HOST}:${await findFreePort()}`;
    return new ProductionServer(url, mailServer, directory, certificate, {
      ...process.env,
      DATA_DIRECTORY: 'data',
      DATABASE_URL: '',
      PUBLIC_URL: url,
      SECRET_KEY: randomBytes(32).toString('hex'),
      ENROLMENT_SECRET: randomBytes(32).toString('hex'),
      TLS_CERTIFICATE_FILE: CERTIFICATE_FILE,
      TLS_KEY_FILE: KEY_FILE,
      SMTP_HOST: LOOPBACK_HOST,
      SMTP_PORT: String(smtpPort),
      SMTP_SECURITY: 'starttls',
      SMTP_USERNAME: mailServer.username,
      SMTP_PASSWORD: mailServer.password,
      SMTP_CA_FILE: CERTIFICATE_FILE,
      MAIL_FROM: 'fieldteller@bank.example',
    });
  }

  /** Resolves to the command's standard output, and rejects when it fails. */
  async runCommand(commandArguments: string[], standardInput = ''): Promise<string> {
    const result = runProgram(
      getPythonPath(),
      ['-m', 'fieldteller', ...commandArguments],
      this.processOptions,
    );
    result.child.stdin!.end(standardInput);
    return (await result).stdout;
  }

  async start(): Promise<void> {
    const serveArguments = ['-m', 'fieldteller', 'serve', '--port', new URL(this.url).port];
    const childProcess = spawn(getPythonPath(), serveArguments, this.processOptions);
    this.childProcess = childProcess;
    childProcess.stdout.on('data', (chunk) => (this.output += chunk));
    childProcess.stderr.on('data', (chunk) => (this.output += chunk));

    while (!(await this.isReady())) {
      if (childProcess.exitCode !== null) throw new Error(`fieldteller serve exited:\n${this.output}`);
      await setTimeout(POLL_INTERVAL_MS);
    }
  }

  /** Shuts the server down gracefully. `output` is complete afterwards. */
  async stop(): Promise<void> {
    if (this.childProcess?.kill('SIGTERM')) await once(this.childProcess, 'close');
  }

  async dispose(): Promise<void> {
    await this.stop();
    await this.mailServer.stop();
    await rm(this.directory, { recursive: true, force: true });
  }

  async listMessages(recipient: string): Promise<InboxMessage[]> {
    return this.mailServer.messages.filter(({ to }) => to === recipient);
  }

  receiveCode(recipient: string, requestCode: () => Promise<unknown>): Promise<string> {
    return receiveCode(this, recipient, requestCode);
  }

  private get processOptions() {
    return { cwd: this.directory, env: this.environment };
  }

  /** Verifies the certificate, which the browser is told not to do. */
  private isReady(): Promise<boolean> {
    return new Promise((resolve) => {
      get(`${this.url}/ready`, { ca: this.certificate, agent: false }, (response) => {
        resolve(response.resume().statusCode === 200);
      }).on('error', () => resolve(false));
    });
  }
}
