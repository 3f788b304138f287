// Adds service-worker.js, with the list of files to cache, to the web export in the given directory.
import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const WORKER_FILE_NAME = 'service-worker.js';
const CACHED_FILE_PATTERN = /\.(css|html|ico|js|png|ttf|wasm)$/;

const [exportDirectory] = process.argv.slice(2);
if (!exportDirectory) throw new Error('Usage: tsx scripts/writeServiceWorker.ts EXPORT_DIRECTORY');

const filePaths = readdirSync(exportDirectory, { recursive: true, encoding: 'utf8' })
  .filter((filePath) => CACHED_FILE_PATTERN.test(filePath) && filePath !== WORKER_FILE_NAME)
  .map((filePath) => filePath.replaceAll(path.sep, '/'))
  .sort();
const hash = createHash('sha256');
for (const filePath of filePaths) hash.update(readFileSync(path.join(exportDirectory, filePath)));

const source = [
  `const CACHE_NAME = 'kirkit-app-${hash.digest('hex').slice(0, 16)}';`,
  `const FILE_PATHS = ${JSON.stringify(filePaths)};`,
  readFileSync(path.join(__dirname, 'serviceWorker.js'), 'utf8'),
];
writeFileSync(path.join(exportDirectory, WORKER_FILE_NAME), source.join('\n'));
