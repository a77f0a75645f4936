export const user = {
  id: 'user-1',
  email: 'mira@example.com',
  createdAt: '2026-11-02T09:00:00Z',
  riskAcceptedAt: '2026-11-02T09:00:00Z'
};

export const newAccountReplies = {
  'GET /me': user,
  'GET /exchange-connection': null,
  'GET /provider-keys': { items: [] }
};

export const connectedAccountReplies = {
  'GET /me': user,
  'GET /exchange-connection': { status: 'ok', equityUsd: 12486.55 },
  'GET /provider-keys': { items: [{ id: 'key-1', status: 'ok' }] }
};

export const brokenAccountReplies = {
  'GET /me': user,
  'GET /exchange-connection': {
    status: 'error',
    lastError:
      'The API wallet is no longer authorized. Authorize it again at your exchange.'
  },
  'GET /provider-keys': {
    items: [
      {
        id: 'key-1',
        status: 'invalid',
        failure: { message: 'Anthropic rejected this key.' }
      }
    ]
  }
};
