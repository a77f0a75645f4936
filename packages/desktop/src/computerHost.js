import { Runner, SIGNED_OUT_STATUS } from '@tickwell/runner';
import {
  createFetchRequest,
  createFileStorage
} from '@tickwell/runner/node.js';
import { EventEmitter } from 'node:events';

const TICK_INTERVAL_MS = 1000;

/**
 * Runs this computer's bots from Node, so they go on while the window is hidden.
 * Emits `update` whenever `status` is assigned.
 */
export class ComputerHost extends EventEmitter {
  status = SIGNED_OUT_STATUS;

  #device;
  #storage;
  #token;
  #runner = null;
  #timer;

  constructor({ name, storagePath }) {
    super();
    this.#device = { kind: 'computer', name, runsInBackground: true };
    this.#storage = createFileStorage(storagePath);
  }

  /** @param {{apiUrl: string, token: string} | null} session */
  setSession(session) {
    // The page repeats its session after every reload.
    if (session?.token === this.#token) return;
    this.#token = session?.token;
    clearInterval(this.#timer);
    this.#runner = session && this.#createRunner(session);
    this.#setStatus(this.#runner?.status ?? SIGNED_OUT_STATUS);
    if (!session) return;
    this.#timer = setInterval(() => this.#runner.tick(), TICK_INTERVAL_MS);
    this.#runner.tick();
  }

  /** Sends a heartbeat now, and runs what is due. */
  async refresh() {
    await this.#runner?.refresh();
  }

  /** Releases the leases, so that a backup phone takes over without waiting. */
  async stop() {
    clearInterval(this.#timer);
    const runner = this.#runner;
    this.#runner = null;
    await runner?.suspend();
  }

  #createRunner(session) {
    const runner = new Runner({
      device: this.#device,
      now: Date.now,
      request: createFetchRequest(session),
      storage: this.#storage,
      // A late reply for an earlier session is ignored.
      onStatus: status => runner === this.#runner && this.#setStatus(status)
    });
    return runner;
  }

  #setStatus(status) {
    this.status = status;
    this.emit('update');
  }
}
