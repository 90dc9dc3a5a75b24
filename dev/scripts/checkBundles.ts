/** Exports the production bundles to dist/, checks their sources and prints their sizes. */
import { readFileSync } from 'node:fs';
import path from 'node:path';

import {
  CAN_COMPILE_BYTECODE,
  getMegabytes,
  type PlatformMetadata,
  readPlatformMetadata,
} from './exportMetadata';
import { EXPO_CLI_PATH, EXPO_ENVIRONMENT, exitWithMessage, PROJECT_ROOT, runCommand } from './project';

const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, 'dist');

function assertNoDevSources(platform: string, { bundle }: PlatformMetadata): void {
  const sourceMapJson = readFileSync(path.join(OUTPUT_DIRECTORY, `${bundle}.map`), 'utf8');
  const { sources }: { sources: string[] } = JSON.parse(sourceMapJson);
  // Without this, a change in the format of the paths would make the next check pass for any bundle.
  if (!sources.includes('/registerApp.tsx')) {
    exitWithMessage(`The ${platform} source map does not list /registerApp.tsx.`);
  }
  const devSources = sources.filter((source) => source.startsWith('/dev/'));
  if (devSources.length > 0) exitWithMessage(`The ${platform} bundle includes ${devSources.join(', ')}.`);
}

Object.assign(process.env, EXPO_ENVIRONMENT);
process.env.EXPO_PUBLIC_API_URL ??= 'https://api.bank.example';
runCommand(process.execPath, [
  EXPO_CLI_PATH,
  ...['export', '--platform', 'android', '--platform', 'ios', '--source-maps'],
  ...(CAN_COMPILE_BYTECODE ? [] : ['--no-bytecode']),
]);

for (const platform of ['android', 'ios']) {
  const metadata = readPlatformMetadata(OUTPUT_DIRECTORY, platform);
  assertNoDevSources(platform, metadata);
  const megabytes = getMegabytes(OUTPUT_DIRECTORY, metadata).toFixed(2);
  console.log(`${platform}: ${megabytes} MB with assets, and no source under dev/`);
}
