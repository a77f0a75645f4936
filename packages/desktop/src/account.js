import { EventEmitter } from 'node:events';
import { io } from 'socket.io-client';

const POLL_INTERVAL_MS = 30_000;
const REQUEST_TIMEOUT_MS = 10_000;

/**
 * The signed-in owner's bots, kept current from Node, because a hidden page's timers are throttled.
 * Emits `update` whenever `session` or `bots` is assigned.
 */
export class Account extends EventEmitter {
  /** @type {{apiUrl: string, token: string} | null} */
  session = null;
  /** @type {object[] | null} Null while signed out or while the server does not answer. */
  bots = null;

  #socket;
  #pollTimer;
  #requestCount = 0;

  setSession(session) {
    // The page repeats its session after every reload.
    if (session?.token === this.session?.token) return;
    this.#socket?.disconnect();
    clearInterval(this.#pollTimer);
    this.session = session;
    this.#requestCount += 1;
    this.#setBots(null);
    if (session) this.#watchBots(session);
  }

  #watchBots({ apiUrl, token }) {
    const refreshBots = () => this.#refreshBots();
    this.#pollTimer = setInterval(() => {
      refreshBots();
      // socket.io does not reconnect by itself after the server has closed or refused the socket.
      if (!this.#socket.active) this.#socket.connect();
    }, POLL_INTERVAL_MS);
    this.#socket = io(apiUrl, { transports: ['websocket'], auth: { token } })
      .on('connect', refreshBots)
      .on(
        'disconnect',
        reason => reason !== 'io client disconnect' && refreshBots()
      )
      .on('changes', ({ changes }) => {
        if (changes.some(({ resource }) => resource === 'bot')) refreshBots();
      });
    refreshBots();
  }

  async #refreshBots() {
    const requestNumber = ++this.#requestCount;
    const bots = await fetchBots(this.session).catch(() => null);
    if (requestNumber === this.#requestCount) this.#setBots(bots);
  }

  #setBots(bots) {
    this.bots = bots;
    this.emit('update');
  }
}

const fetchBots = async ({ apiUrl, token }) => {
  const response = await fetch(`${apiUrl.replace(/\/$/, '')}/bots`, {
    headers: { Authorization: `Bearer ${token}` },
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS)
  });
  return response.ok ? (await response.json()).items : null;
};
