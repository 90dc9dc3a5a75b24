/** Reads the output of `expo export`. */
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

export interface PlatformMetadata {
  bundle: string;
  assets: { path: string }[];
}

/** Hermes ships no compiler for Linux on Arm. */
export const CAN_COMPILE_BYTECODE = !(process.platform === 'linux' && process.arch === 'arm64');

export function readPlatformMetadata(outputDirectory: string, platform: string): PlatformMetadata {
  return JSON.parse(readFileSync(path.join(outputDirectory, 'metadata.json'), 'utf8')).fileMetadata[platform];
}

/** Returns the size of the bundle plus its assets. */
export function getMegabytes(outputDirectory: string, { bundle, assets }: PlatformMetadata): number {
  const paths = new Set([bundle, ...assets.map((asset) => asset.path)]);
  return [...paths].reduce((total, name) => total + statSync(path.join(outputDirectory, name)).size, 0) / 1e6;
}
