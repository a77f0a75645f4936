import { useQuery } from '@tanstack/react-query';

import { api } from './client';
import { NEW_BOT_ID } from './drafts';

/**
 * The text that the model would receive for `settings`, with its tokens and cost. The route is
 * rate limited, so it never refetches by itself.
 *
 * @returns {import('@tanstack/react-query').UseQueryResult<import('./schema').components['schemas']['Preview']>}
 */
export const usePreview = (botId, settings, options) =>
  useQuery({
    queryKey: ['preview', botId, settings],
    queryFn: ({ signal }) =>
      api.post(
        '/bots/preview',
        { botId: botId === NEW_BOT_ID ? undefined : botId, settings },
        { signal }
      ),
    refetchOnWindowFocus: false,
    retry: false,
    ...options
  });
