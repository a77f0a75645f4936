import { HostApi } from './HostApi.js';

const RETRY_DELAY_MS = 5000;

/**
 * @typedef {object} RunnerStatus
 * @property {'starting' | 'online' | 'waitingForNetwork' | 'signedOut'} state
 * @property {string | null} deviceId
 * @property {string[]} botIds The bots whose lease this device holds.
 * @property {boolean} isBackup Whether this device backs up a computer.
 */

/** @type {RunnerStatus} The status of a device that has no session, and so no runner. */
export const SIGNED_OUT_STATUS = {
  state: 'signedOut',
  deviceId: null,
  botIds: [],
  isBackup: false
};

/**
 * Hosts bots on one device for one session. It sets no timer: the platform calls `tick` every few
 * seconds. The server says what to run and after what delay, so only differences of `now` matter.
 */
export class Runner {
  #api;
  #now;
  #onStatus;
  #onNotifications;
  #onError;

  #state = 'starting';
  #isBackup = false;
  #isSuspended = false;
  /** @type {Map<string, {leaseToken: number | null, dueAt: number}>} */
  #bots = new Map();
  #busyBotIds = new Set();
  #pendingHeartbeat = null;
  #heartbeatDueAt = -Infinity;
  #lastTickAt = -Infinity;

  /**
   * @param {object} options `device`, `request` and `storage` are described at `HostApi`.
   * @param {() => number} options.now Milliseconds.
   * @param {(status: RunnerStatus) => void} [options.onStatus] Called after each exchange.
   * @param {(notifications: object[]) => Promise<void>} [options.onNotifications]
   * @param {(error: Error) => void} [options.onError] Gets any failure but a lost connection.
   */
  constructor({
    now,
    onStatus = () => {},
    onNotifications = async () => {},
    onError = console.error,
    ...apiOptions
  }) {
    this.#api = new HostApi(apiOptions);
    this.#now = now;
    this.#onStatus = onStatus;
    this.#onNotifications = onNotifications;
    this.#onError = onError;
  }

  /** @returns {RunnerStatus} */
  get status() {
    return {
      state: this.#state,
      deviceId: this.#api.deviceId,
      botIds: this.#listLeases().map(([botId]) => botId),
      isBackup: this.#isBackup
    };
  }

  /** Sends the heartbeat, claims and cycles that are due. Calls may overlap. Never rejects. */
  async tick() {
    if (this.#isSuspended || this.#state === 'signedOut') return;
    const now = this.#now();
    const wasClockSetBack = now < this.#lastTickAt;
    this.#lastTickAt = now;
    if (wasClockSetBack) this.#heartbeatDueAt = now;

    if (now >= this.#heartbeatDueAt && !this.#pendingHeartbeat)
      await this.sendHeartbeat();
    // After a lost connection, only a heartbeat can tell what is still due.
    if (this.#isSuspended || this.#state !== 'online') return;
    await Promise.all([...this.#bots.keys()].map(id => this.#serveBot(id)));
  }

  /** Asks the server now, as after a Start or on reconnecting. It also ends a suspension. */
  async refresh() {
    this.#isSuspended = false;
    // The reply to a heartbeat in flight can be older than the caller's change.
    await this.#pendingHeartbeat;
    this.#heartbeatDueAt = -Infinity;
    await this.tick();
  }

  /** Stops running bots and releases their leases, so that a backup can take over at once. */
  async suspend() {
    this.#isSuspended = true;
    const leases = this.#listLeases();
    this.#bots.clear();
    await Promise.all(
      leases.map(([botId, { leaseToken }]) =>
        this.#attempt(() => this.#api.releaseLease(botId, leaseToken))
      )
    );
  }

  /** Reports in and fetches notifications, without running any bot. */
  sendHeartbeat() {
    this.#pendingHeartbeat ??= this.#attempt(() =>
      this.#exchangeHeartbeat()
    ).finally(() => {
      this.#pendingHeartbeat = null;
    });
    return this.#pendingHeartbeat;
  }

  async #exchangeHeartbeat() {
    const reply = await this.#api.sendHeartbeat();
    const now = this.#now();
    this.#state = 'online';
    this.#isBackup = reply.isBackup;
    this.#heartbeatDueAt = now + reply.nextHeartbeatInMs;
    this.#bots = new Map(
      reply.bots.map(({ botId, leaseToken, dueInMs }) => [
        botId,
        { leaseToken, dueAt: now + dueInMs }
      ])
    );

    const { items, cursor } = reply.notifications;
    // A notification that cannot be shown must not pause the bots.
    if (items.length > 0)
      await this.#onNotifications(items).catch(this.#onError);
    await this.#api.saveNotificationCursor(cursor);
  }

  async #serveBot(botId) {
    const bot = this.#bots.get(botId);
    const hasWork = bot.leaseToken === null || bot.dueAt <= this.#now();
    if (!hasWork || this.#busyBotIds.has(botId)) return;
    this.#busyBotIds.add(botId);
    await this.#attempt(() => this.#claimAndRun(botId, { ...bot }));
    this.#busyBotIds.delete(botId);
  }

  async #claimAndRun(botId, bot) {
    bot.leaseToken ??= await this.#api.claimLease(botId);
    if (bot.leaseToken === null) {
      this.#bots.delete(botId);
      return;
    }
    if (bot.dueAt <= this.#now()) {
      const dueInMs = await this.#api.requestCycle(botId, bot.leaseToken);
      if (dueInMs === null) {
        // The bot can have been restarted on this device with a new token. A status without it
        // would stop Android's service, and no later heartbeat would find that out.
        await this.sendHeartbeat();
        return;
      }
      bot.dueAt = this.#now() + dueInMs;
    }
    // A heartbeat can have withdrawn the bot in the meantime.
    if (this.#bots.has(botId)) this.#bots.set(botId, bot);
  }

  async #attempt(exchange) {
    try {
      await exchange();
    } catch (error) {
      if (error.status === 401) {
        this.#state = 'signedOut';
        this.#bots.clear();
      } else {
        if (!error.isConnectionLost) this.#onError(error);
        this.#state = 'waitingForNetwork';
        this.#heartbeatDueAt = this.#now() + RETRY_DELAY_MS;
      }
    }
    try {
      this.#onStatus(this.status);
    } catch (error) {
      this.#onError(error);
    }
  }

  #listLeases() {
    return [...this.#bots].filter(([, bot]) => bot.leaseToken !== null);
  }
}
