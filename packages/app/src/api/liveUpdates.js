import { focusManager } from '@tanstack/react-query';
import { io } from 'socket.io-client';

import { invalidateChanges, invalidateLiveQueries } from './invalidation';
import { probeApi } from './reachability';

const POLL_INTERVAL_MS = 10000;
// The server can lose an event while the socket stays open, such as when Redis restarts.
const RESYNC_INTERVAL_MS = 120000;

/** Keeps the queries current until the returned function is called. */
export const startLiveUpdates = ({ apiUrl, token, queryClient }) => {
  const socket = io(apiUrl, { transports: ['websocket'], auth: { token } });

  socket.on('changes', ({ changes }) =>
    invalidateChanges(queryClient, changes)
  );
  // Changes made while the socket was down are not replayed.
  socket.on('connect', () => invalidateLiveQueries(queryClient));
  socket.on('disconnect', reason => {
    // The server closes the socket of a revoked session; the refetch then gets its 401.
    if (reason === 'io server disconnect') invalidateLiveQueries(queryClient);
    else if (reason !== 'io client disconnect') probeApi();
  });

  const pollTimer = setInterval(() => {
    if (socket.connected) return;
    invalidateLiveQueries(queryClient);
    // socket.io does not reconnect by itself after the server has closed or refused the socket.
    if (!socket.active) socket.connect();
  }, POLL_INTERVAL_MS);

  const resyncTimer = setInterval(() => {
    if (socket.connected && focusManager.isFocused())
      invalidateLiveQueries(queryClient);
  }, RESYNC_INTERVAL_MS);

  return () => {
    clearInterval(resyncTimer);
    clearInterval(pollTimer);
    socket.disconnect();
  };
};
