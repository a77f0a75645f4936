import { useQuery } from '@tanstack/react-query';

import { api } from './client';
import { usePagedList } from './pagedList';

/** @typedef {import('./schema').components['schemas']['DecisionDetail']} DecisionDetail */

const RESOURCES = ['decision', 'order', 'fill'];
const PENDING_POLL_INTERVAL_MS = 2000;

/** For `useQuery` or `useQueries`. A pending decision is polled, in case the socket is blocked. */
export const getDecisionQueryOptions = decisionId => ({
  queryKey: ['decision', decisionId],
  /** @returns {Promise<DecisionDetail>} */
  queryFn: ({ signal }) =>
    api.get(`/decisions/${encodeURIComponent(decisionId)}`, { signal }),
  refetchInterval: ({ state }) =>
    state.data?.status === 'pending' && PENDING_POLL_INTERVAL_MS,
  meta: { resources: RESOURCES }
});

export const useDecision = decisionId =>
  useQuery(getDecisionQueryOptions(decisionId));

/** The `usePagedList` options of a bot's timeline. */
export const getDecisionSource = botId => ({
  path: `/bots/${botId}/decisions`,
  meta: { resources: RESOURCES, botId }
});

/** A paged list of a bot's decisions. `params` are `{filter, collapseHolds, since, until, dryRun}`. */
export const useDecisionList = (botId, params, { enabled } = {}) =>
  usePagedList({ ...getDecisionSource(botId), params, enabled });
