/** Writes server/openapi.json and lib/api/schema.ts. With --check, fails if either was stale. */
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { exitWithMessage, getPythonPath, PROJECT_ROOT, runCommand } from './project';

const OPENAPI_PATH = 'server/openapi.json';
const SCHEMA_PATH = 'lib/api/schema.ts';
const GENERATOR_PATH = 'node_modules/openapi-typescript/bin/cli.js';

function readProjectFile(relativePath: string): string | null {
  const absolutePath = path.join(PROJECT_ROOT, relativePath);
  return existsSync(absolutePath) ? readFileSync(absolutePath, 'utf8') : null;
}

const previousFiles = [OPENAPI_PATH, SCHEMA_PATH].map((name) => ({ name, content: readProjectFile(name) }));

runCommand(getPythonPath(), ['-m', 'dev.server.export_openapi']);
// Without this option, a request field that has a default on the server is typed as required.
runCommand(process.execPath, [
  GENERATOR_PATH,
  OPENAPI_PATH,
  '-o',
  SCHEMA_PATH,
  '--default-non-nullable=false',
]);

const staleNames = previousFiles
  .filter(({ name, content }) => content !== readProjectFile(name))
  .map(({ name }) => name);
if (process.argv.includes('--check') && staleNames.length > 0) {
  exitWithMessage(`Stale, and now regenerated: ${staleNames.join(', ')}. Commit the result.`);
}
