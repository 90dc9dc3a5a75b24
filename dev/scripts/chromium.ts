import { existsSync } from 'node:fs';
import path from 'node:path';

import type { LaunchOptions } from '@playwright/test';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromiumOnPath(): string | undefined {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  return EXECUTABLE_NAMES.flatMap((name) => directories.map((directory) => path.join(directory, name))).find(
    existsSync,
  );
}

/** Uses `CHROMIUM_PATH`, then a Chromium on `PATH`, then the one that `playwright install` provides. */
export function getChromiumOptions(): LaunchOptions {
  return {
    executablePath: process.env.CHROMIUM_PATH ?? findChromiumOnPath(),
    args: [
      '--disable-background-networking',
      '--disable-component-update',
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
    ],
  };
}
