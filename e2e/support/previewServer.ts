import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { createReadStream, statSync } from 'node:fs';
import { createServer, type Server } from 'node:http';
import path from 'node:path';
import { promisify } from 'node:util';

import { LOOPBACK_HOST } from '@/dev/scripts/network';
import { EXPO_CLI_PATH, EXPO_ENVIRONMENT, PREVIEW_ROOT } from '@/dev/scripts/project';

const CONTENT_TYPES: Record<string, string> = {
  '.html': 'text/html; charset=utf-8',
  '.js': 'text/javascript; charset=utf-8',
  '.css': 'text/css',
};

export async function exportPreview(outputDirectory: string): Promise<void> {
  await promisify(execFile)(
    process.execPath,
    [EXPO_CLI_PATH, 'export', '--platform', 'web', '--no-minify', '--output-dir', outputDirectory],
    { cwd: PREVIEW_ROOT, env: { ...process.env, ...EXPO_ENVIRONMENT } },
  );
}

/** Serves an exported preview on a free port. Any path that is not a file is one of the app's routes. */
export async function servePreview(directory: string): Promise<Server> {
  const server = createServer((request, response) => {
    const { pathname } = new URL(request.url ?? '/', `http://${LOOPBACK_HOST}`);
    const requestedPath = path.join(directory, path.normalize(decodeURIComponent(pathname)));
    const isFile = statSync(requestedPath, { throwIfNoEntry: false })?.isFile();
    const filePath = isFile ? requestedPath : path.join(directory, 'index.html');
    response.setHeader('Content-Type', CONTENT_TYPES[path.extname(filePath)] ?? 'application/octet-stream');
    createReadStream(filePath).pipe(response);
  });
  await once(server.listen(0, LOOPBACK_HOST), 'listening');
  return server;
}
