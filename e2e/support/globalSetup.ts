import { execFile } from 'node:child_process';
import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { promisify } from 'node:util';

import { LOOPBACK_HOST } from '@/dev/scripts/network';
import { getPythonPath, PREVIEW_ROOT, PROJECT_ROOT } from '@/dev/scripts/project';

import { exportPreview, servePreview } from './previewServer';

// Expo exports only to a directory inside the project root.
const RUNS_DIRECTORY = path.join(PREVIEW_ROOT, '.expo');

async function seedDatabase(dataDirectory: string): Promise<void> {
  const serverArguments = ['-m', 'dev.server', '--seed-only', '--data-directory', dataDirectory];
  await promisify(execFile)(getPythonPath(), serverArguments, { cwd: PROJECT_ROOT });
  process.env.E2E_SEED_DIRECTORY = dataDirectory;
}

async function startPreview(outputDirectory: string): Promise<void> {
  await exportPreview(outputDirectory);
  const server = (await servePreview(outputDirectory)).unref();
  process.env.PREVIEW_URL = `http://${LOOPBACK_HOST}:${(server.address() as AddressInfo).port}`;
}

export default async function setUpRun(): Promise<() => Promise<void>> {
  await mkdir(RUNS_DIRECTORY, { recursive: true });
  const runDirectory = await mkdtemp(path.join(RUNS_DIRECTORY, 'e2e-'));
  await Promise.all([
    seedDatabase(path.join(runDirectory, 'seed')),
    process.env.PREVIEW_URL || startPreview(path.join(runDirectory, 'preview')),
  ]);
  return () => rm(runDirectory, { recursive: true, force: true });
}
