/** Exports the production bundles to dist/, checks their sources and prints their sizes. */
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { EXPO_CLI_PATH, EXPO_ENVIRONMENT, exitWithMessage, PROJECT_ROOT, runCommand } from './project';

interface PlatformMetadata {
  bundle: string;
  assets: { path: string }[];
}

const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, 'dist');
// Hermes ships no compiler for Linux on Arm.
const CAN_COMPILE_BYTECODE = !(process.platform === 'linux' && process.arch === 'arm64');

function readOutputJson<Content>(relativePath: string): Content {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8'));
}

function assertNoDevSources(platform: string, { bundle }: PlatformMetadata): void {
  const { sources } = readOutputJson<{ sources: string[] }>(`${bundle}.map`);
  // Without this, a change in the format of the paths would make the next check pass for any bundle.
  if (!sources.includes('/registerApp.tsx')) {
    exitWithMessage(`The ${platform} source map does not list /registerApp.tsx.`);
  }
  const devSources = sources.filter((source) => source.startsWith('/dev/'));
  if (devSources.length > 0) exitWithMessage(`The ${platform} bundle includes ${devSources.join(', ')}.`);
}

function getByteCount({ bundle, assets }: PlatformMetadata): number {
  const paths = new Set([bundle, ...assets.map((asset) => asset.path)]);
  return [...paths].reduce((total, name) => total + statSync(path.join(OUTPUT_DIRECTORY, name)).size, 0);
}

Object.assign(process.env, EXPO_ENVIRONMENT);
process.env.EXPO_PUBLIC_API_URL ??= 'https://api.bank.example';
runCommand(process.execPath, [
  EXPO_CLI_PATH,
  ...['export', '--platform', 'android', '--platform', 'ios', '--source-maps'],
  ...(CAN_COMPILE_BYTECODE ? [] : ['--no-bytecode']),
]);

const { fileMetadata } = readOutputJson<{ fileMetadata: Record<'android' | 'ios', PlatformMetadata> }>(
  'metadata.json',
);
for (const [platform, metadata] of Object.entries(fileMetadata)) {
  assertNoDevSources(platform, metadata);
  const megabytes = (getByteCount(metadata) / 1e6).toFixed(2);
  console.log(`${platform}: ${megabytes} MB with assets, and no source under dev/`);
}
