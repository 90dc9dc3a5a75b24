import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

export const PROJECT_ROOT = path.resolve(__dirname, '../..');
export const PREVIEW_ROOT = path.join(PROJECT_ROOT, 'dev/preview');
export const EXPO_CLI_PATH = require.resolve('expo/bin/cli');
/** Keeps the Expo CLI from contacting Expo's servers. */
export const EXPO_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

const PYTHON_PATH = path.join(
  PROJECT_ROOT,
  'server/.venv',
  process.platform === 'win32' ? 'Scripts/python.exe' : 'bin/python',
);

export function exitWithMessage(message: string): never {
  console.error(message);
  process.exit(1);
}

export function getPythonPath(): string {
  if (!existsSync(PYTHON_PATH)) {
    exitWithMessage("server/.venv is missing: run the README's command for the server's packages.");
  }
  return PYTHON_PATH;
}

/** Runs a command in the project root, and exits this process if the command fails. */
export function runCommand(command: string, commandArguments: string[]): void {
  const { status, error } = spawnSync(command, commandArguments, { cwd: PROJECT_ROOT, stdio: 'inherit' });
  if (error) throw error;
  if (status !== 0) process.exit(status ?? 1);
}
