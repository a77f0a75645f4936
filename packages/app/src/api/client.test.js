import { api } from './client';
import { errorReply, mockApi, networkErrorReply } from '../../testing/mockApi';
import { useNetwork } from '../store/network';
import { useSession } from '../store/session';

beforeEach(() => {
  useSession.setState({ token: 'first-token', signOutReason: null });
  useNetwork.setState({ isReachable: true });
});

test('sends the session token as a bearer header', async () => {
  const { history } = mockApi({ 'GET /me': {} });

  await api.get('/me');

  expect(history.get[0].headers.Authorization).toBe('Bearer first-token');
});

test("rejects with the server's code, reason and fields", async () => {
  const details = { code: 'invalid_input', fields: { name: ['Too short'] } };
  mockApi({ 'POST /bots': errorReply(422, 'Check the name.', details) });

  await expect(api.post('/bots')).rejects.toMatchObject({
    ...details,
    reason: 'Check the name.',
    isNetworkError: false
  });
});

test("a 401 ends the session with the server's reason", async () => {
  mockApi({ 'GET /me': errorReply(401, 'Your sign-in expired.') });

  await expect(api.get('/me')).rejects.toThrow();

  expect(useSession.getState()).toEqual({
    token: null,
    signOutReason: 'Your sign-in expired.'
  });
});

test('a 401 for a previous token keeps the current session', async () => {
  mockApi({
    'GET /me': () => {
      useSession.setState({ token: 'second-token' });
      return [401, { reason: 'Your sign-in expired.' }];
    }
  });

  await expect(api.get('/me')).rejects.toThrow();

  expect(useSession.getState().token).toBe('second-token');
});

test('a 401 for an anonymous request keeps the session', async () => {
  mockApi({ 'POST /auth/verify': errorReply(401, 'This link has expired.') });

  await expect(
    api.post('/auth/verify', {}, { isAnonymous: true })
  ).rejects.toThrow();

  expect(useSession.getState().token).toBe('first-token');
});

test.each([
  { failure: 'a lost connection', reply: networkErrorReply, expected: false },
  {
    failure: "a proxy's 502 page",
    reply: () => [502, '<html>'],
    expected: false
  },
  {
    failure: "the API's own 503",
    reply: errorReply(503, 'Mail is down.'),
    expected: true
  }
])('after $failure isReachable is $expected', async ({ reply, expected }) => {
  mockApi({ 'GET /me': reply });

  await expect(api.get('/me')).rejects.toThrow();

  expect(useNetwork.getState().isReachable).toBe(expected);
});

const replyAfterSignOut = () => {
  useSession.setState({ token: null });
  return [200, { notes: [] }];
};

test('a response that arrives after its session has ended is discarded', async () => {
  mockApi({ 'GET /me': replyAfterSignOut });

  await expect(api.get('/me')).rejects.toMatchObject({ code: 'session_ended' });
});

test('the request that ends the session keeps its response', async () => {
  mockApi({ 'DELETE /me': replyAfterSignOut });

  expect(await api.delete('/me', { endsSession: true })).toEqual({ notes: [] });
});
