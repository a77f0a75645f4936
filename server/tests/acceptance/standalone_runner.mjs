// A runner on the real clock and network. Usage: node standalone_runner.mjs API_URL KIND STORAGE_PATH
// SESSION_TOKEN holds the session.
import {
  createFetchRequest,
  createFileStorage
} from '../../../packages/runner/node.js';
import { Runner } from '../../../packages/runner/src/index.js';

const [apiUrl, kind, storagePath] = process.argv.slice(2);

const runner = new Runner({
  device: { kind, name: kind, runsInBackground: true },
  now: Date.now,
  request: createFetchRequest({ apiUrl, token: process.env.SESSION_TOKEN }),
  storage: createFileStorage(storagePath)
});
setInterval(() => runner.tick(), 100);
