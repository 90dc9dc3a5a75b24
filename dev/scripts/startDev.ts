/** Starts the dev server with the browser preview or, given --device, with Metro for a development build. */
import { setTimeout } from 'node:timers/promises';
import { parseArgs } from 'node:util';

import concurrently, { type ConcurrentlyCommandInput } from 'concurrently';

import logins from '../logins.json';
import { isResponding, LOOPBACK_HOST, probePort } from './network';
import { EXPO_ENVIRONMENT, exitWithMessage, getPythonPath, PROJECT_ROOT } from './project';

const POLL_INTERVAL_MS = 250;

const { values: options } = parseArgs({
  options: {
    device: { type: 'boolean', default: false },
    host: { type: 'string' },
    'api-port': { type: 'string', default: '8000' },
    'app-port': { type: 'string', default: '8081' },
    'data-directory': { type: 'string', default: 'dev/data' },
  },
});

if (options.device && !options.host) {
  exitWithMessage("--host must be this computer's address, as in: npm run dev:device -- --host 192.168.1.20");
}

const host = options.host ?? LOOPBACK_HOST;
const apiUrl = `http://${host}:${options['api-port']}`;
const appUrl = `http://${options.device ? host : 'localhost'}:${options['app-port']}`;

async function assertPortIsFree(optionName: 'api-port' | 'app-port', portHost?: string): Promise<void> {
  const port = options[optionName];
  try {
    await probePort(Number(port), portHost);
  } catch (error) {
    const { code, message } = error as NodeJS.ErrnoException;
    exitWithMessage(
      code === 'EADDRINUSE'
        ? `Port ${port} is in use: stop the process that holds it, or add "-- --${optionName} NUMBER".`
        : `Cannot listen on port ${port}: ${message}`,
    );
  }
}

function createServerCommand(pythonPath: string): ConcurrentlyCommandInput {
  // concurrently strips the outer quotes from a command that both starts and ends with one.
  const serverOptions = `--data-directory "${options['data-directory']}" --host ${host} --port ${options['api-port']}`;
  return {
    name: 'server',
    prefixColor: 'green',
    command: `"${pythonPath}" -u -m dev.server ${serverOptions}`,
  };
}

function createAppCommand(): ConcurrentlyCommandInput {
  const target = options.device ? '--dev-client' : 'dev/preview --web --localhost';
  // Headless mode skips the download of React Native DevTools, which a browser does not need.
  const targetEnvironment = options.device
    ? { APP_VARIANT: 'development', REACT_NATIVE_PACKAGER_HOSTNAME: host }
    : { BROWSER: process.env.BROWSER ?? 'none', EXPO_UNSTABLE_HEADLESS: '1' };
  return {
    name: 'app',
    prefixColor: 'cyan',
    command: `expo start ${target} --port ${options['app-port']}`,
    env: { ...EXPO_ENVIRONMENT, ...targetEnvironment, EXPO_PUBLIC_API_URL: apiUrl },
  };
}

async function waitUntilResponding(url: string): Promise<void> {
  // An unreferenced timer lets this process exit when a child fails before it is ready.
  while (!(await isResponding(url))) await setTimeout(POLL_INTERVAL_MS, undefined, { ref: false });
}

function printSummary(): void {
  const emailWidth = Math.max(...logins.map(({ email }) => email.length));
  const passwordWidth = Math.max(...logins.map(({ password }) => password.length));
  const loginLines = logins.map(
    ({ role, email, password, pin }) =>
      `  ${role.padEnd(13)} ${email.padEnd(emailWidth)}  ${password.padEnd(passwordWidth)}  ${pin ? `PIN ${pin}` : 'no PIN'}`,
  );
  console.log(`
FieldTeller is running. Ctrl-C stops it.

  App           ${appUrl}${options.device ? '  (enter this in the development build)' : ''}
  API           ${apiUrl}
  Back office   ${apiUrl}/admin

Test logins. Each one-time code is printed here${options.device ? '' : ' and shown beside the app'}.

${loginLines.join('\n')}
`);
}

async function startProcesses(): Promise<void> {
  const pythonPath = getPythonPath();
  await assertPortIsFree('api-port', host);
  await assertPortIsFree('app-port');

  const { result } = concurrently([createServerCommand(pythonPath), createAppCommand()], {
    cwd: PROJECT_ROOT,
    killOthersOn: ['failure', 'success'],
  });
  void Promise.all([`${apiUrl}/health`, `${appUrl}/status`].map(waitUntilResponding)).then(printSummary);
  await result.catch(() => process.exit(1));
}

void startProcesses();
