export const MAX_DEVICE_NAME_LENGTH = 60;

const REQUEST_TIMEOUT_MS = 10000;
// The bot has stopped, was deleted or runs somewhere else.
const REFUSAL_STATUSES = [404, 409];

class RequestError extends Error {
  /** `status` is null if there was no response. */
  constructor(method, path, status) {
    super(`${method} ${path} failed with status ${status}`);
    this.status = status;
    this.isConnectionLost = status === null || status > 500;
  }
}

const ignoreRefusal = error => {
  if (!REFUSAL_STATUSES.includes(error.status)) throw error;
  return null;
};

/** The server's routes for hosts, and the identity under which this device calls them. */
export class HostApi {
  #device;
  #request;
  #storage;
  /** @type {{deviceId?: string, notificationCursor?: string} | null} Null until it is read. */
  #stored = null;

  /**
   * @param {object} options
   * @param {{kind: 'phone' | 'computer', name: string, runsInBackground: boolean}} options.device
   * @param {(request: {method: string, path: string, body?: object, timeoutMs: number}) =>
   *   Promise<{status: number, body: any}>} options.request Rejects only without a response.
   * @param {{read: () => Promise<object | null>, write: (value: object) => Promise<void>}}
   *   options.storage Keeps one JSON value across restarts.
   */
  constructor({ device, request, storage }) {
    const name = [...device.name].slice(0, MAX_DEVICE_NAME_LENGTH).join('');
    this.#device = { ...device, name };
    this.#request = request;
    this.#storage = storage;
  }

  get deviceId() {
    return this.#stored?.deviceId ?? null;
  }

  /** Registers the device first if the account does not know it. */
  async sendHeartbeat() {
    this.#stored ??= (await this.#storage.read()) ?? {};
    const reply =
      this.deviceId && (await this.#postHeartbeat().catch(ignoreRefusal));
    if (reply) return reply;

    const { id } = await this.#send('POST', '/devices', this.#device);
    await this.#store({ deviceId: id });
    return this.#postHeartbeat();
  }

  async saveNotificationCursor(notificationCursor) {
    if (notificationCursor !== this.#stored.notificationCursor)
      await this.#store({ ...this.#stored, notificationCursor });
  }

  /** Resolves to the lease token, or to null if the claim is refused. */
  claimLease(botId) {
    const body = { deviceId: this.deviceId };
    return this.#send('POST', `/bots/${botId}/lease`, body).then(
      ({ leaseToken }) => leaseToken,
      ignoreRefusal
    );
  }

  releaseLease(botId, leaseToken) {
    const body = { deviceId: this.deviceId, leaseToken };
    return this.#send('DELETE', `/bots/${botId}/lease`, body).catch(
      ignoreRefusal
    );
  }

  /** Resolves to the milliseconds until the next tick, or to null if the lease is lost. */
  requestCycle(botId, leaseToken) {
    const body = { deviceId: this.deviceId, leaseToken };
    return this.#send('POST', `/bots/${botId}/cycles`, body).then(
      ({ dueInMs }) => dueInMs,
      ignoreRefusal
    );
  }

  #postHeartbeat() {
    const { deviceId, notificationCursor } = this.#stored;
    return this.#send('POST', `/devices/${deviceId}/heartbeat`, {
      notificationCursor
    });
  }

  #store(value) {
    this.#stored = value;
    return this.#storage.write(value);
  }

  async #send(method, path, body) {
    const response = await this.#request({
      method,
      path,
      body,
      timeoutMs: REQUEST_TIMEOUT_MS
    }).catch(() => ({ status: null }));
    if (response.status === null || response.status >= 300)
      throw new RequestError(method, path, response.status);
    return response.body;
  }
}
