import MockAdapter from 'axios-mock-adapter';

import { apiClient } from '../src/api/client';

const REPLY = Symbol('reply');

const createReply = register => ({ [REPLY]: register });

/** A request that never settles, for loading states. */
export const pendingReply = createReply(handler =>
  handler.reply(() => new Promise(() => {}))
);

/** A request that does not reach the server. */
export const networkErrorReply = createReply(handler => handler.networkError());

export const errorReply = (
  status,
  reason,
  { code = 'error', ...details } = {}
) =>
  createReply(handler => handler.reply(status, { code, reason, ...details }));

// A new account's answers to the requests that many screens make.
const DEFAULT_REPLIES = {
  'GET /deleted-bots': { items: [] },
  'GET /exchange-connection': null,
  'GET /notifications/unread-count': { unreadCount: 0 }
};

const REGISTER_METHODS = {
  GET: 'onGet',
  POST: 'onPost',
  PUT: 'onPut',
  PATCH: 'onPatch',
  DELETE: 'onDelete'
};

/**
 * Answers the app's requests from `replies`, such as `{'GET /bots': {items: []}}`.
 * A value is a 200 body, one of the replies above, or `config => [status, body]`.
 * A request that is not in DEFAULT_REPLIES either gets a 404.
 */
export const mockApi = replies => {
  const adapter = new MockAdapter(apiClient);
  for (const [request, reply] of Object.entries({
    ...DEFAULT_REPLIES,
    ...replies
  })) {
    const [method, path] = request.split(' ');
    const handler = adapter[REGISTER_METHODS[method]](path);
    if (typeof reply === 'function') handler.reply(reply);
    else if (reply?.[REPLY]) reply[REPLY](handler);
    else handler.reply(200, reply);
  }
  return adapter;
};
