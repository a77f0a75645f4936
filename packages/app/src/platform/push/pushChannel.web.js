// In a browser and on the desktop, the page reads the server's feed. Tabs share one cursor.
import { api } from '../../api/client';

const CURSOR_KEY = 'tickwell.pushCursor';
// Longer than a request's timeout, so every tab that fetched an event has tried to claim it by then.
const CLAIM_DURATION_MS = 60000;

/** Resolves to true in only one of the tabs that have fetched the event. */
const claimAmongTabs = eventId =>
  new Promise(resolve =>
    navigator.locks.request(
      `tickwell.push.${eventId}`,
      { ifAvailable: true },
      async lock => {
        resolve(lock !== null);
        await new Promise(release => setTimeout(release, CLAIM_DURATION_MS));
      }
    )
  );

/** @returns {import('./pushChannel').PushChannel} */
export const createPushChannel = () => {
  const handlers = new Set();
  const receivedIds = new Set();

  const claimEvent = async ({ id }) => {
    if (receivedIds.has(id)) return false;
    receivedIds.add(id);
    // Only secure contexts have Web Locks. The desktop shell has a single page and needs none.
    return !navigator.locks || claimAmongTabs(id);
  };

  const fetchEvents = async () => {
    const { items, cursor } = await api.get('/notifications/feed', {
      params: { cursor: localStorage.getItem(CURSOR_KEY) }
    });
    localStorage.setItem(CURSOR_KEY, cursor);
    for (const event of items) {
      if (await claimEvent(event)) handlers.forEach(handler => handler(event));
    }
  };

  return {
    fetchEvents,
    register: async () => {
      await fetchEvents();
      return localStorage.getItem(CURSOR_KEY);
    },
    onReceive: handler => {
      handlers.add(handler);
      return () => handlers.delete(handler);
    }
  };
};
