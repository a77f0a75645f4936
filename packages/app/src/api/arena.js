import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery
} from '@tanstack/react-query';

import { api } from './client';
import { useIsSignedIn } from '../store/session';

/** @typedef {import('./schema').components['schemas']['LeaderboardRow']} LeaderboardRow */
/** @typedef {import('./schema').components['schemas']['PublicProfile']} PublicProfile */

// Changes of other people's bots are not published, so public data is polled. A bot can become
// private at any time, so cached data is requested again whenever a screen opens.
const PUBLIC_OPTIONS = { staleTime: 0, refetchInterval: 30000 };

const getBotPath = botId => `/public/bots/${encodeURIComponent(botId)}`;
const getBotMeta = botId => ({ resources: ['bot'], botId });

const getRequestOptions = (path, params) => ({
  ...PUBLIC_OPTIONS,
  queryKey: ['arena', path, params],
  queryFn: ({ signal }) => api.get(path, { params, signal })
});

const getPagedOptions = (path, params) => ({
  ...getRequestOptions(path, params),
  queryFn: ({ pageParam: cursor, signal }) =>
    api.get(path, { params: { ...params, cursor }, signal }),
  initialPageParam: null,
  getNextPageParam: page => page.nextCursor
});

const selectItems = ({ pages }) => pages.flatMap(page => page.items);

// A bot that loses rank between two requests is on both pages.
const selectUniqueRows = data => [
  ...new Map(selectItems(data).map(row => [row.botId, row])).values()
];

/** `params` are `{sort, period, search, model}`, and `data` is the loaded LeaderboardRows. */
export const useLeaderboard = (params, options) =>
  useInfiniteQuery({
    ...getPagedOptions('/leaderboard', params),
    select: selectUniqueRows,
    meta: { resources: ['bot'] },
    ...options
  });

export const useModelRankings = (period, options) =>
  useQuery({
    ...getRequestOptions('/leaderboard/models', { period }),
    select: page => page.items,
    meta: { resources: ['bot'] },
    ...options
  });

/** @returns {import('@tanstack/react-query').UseQueryResult<PublicProfile>} */
export const usePublicProfile = botId =>
  useQuery({
    ...getRequestOptions(getBotPath(botId)),
    meta: getBotMeta(botId)
  });

export const usePublicEquity = (botId, period) =>
  useQuery({
    ...getRequestOptions(`${getBotPath(botId)}/equity`, { period }),
    placeholderData: keepPreviousData,
    meta: getBotMeta(botId)
  });

/** `data` is the loaded versions, newest first. */
export const usePublicVersions = botId =>
  useInfiniteQuery({
    ...getPagedOptions(`${getBotPath(botId)}/versions`),
    select: selectItems,
    refetchInterval: false
  });

export const usePublicDecision = (botId, decisionId) =>
  useQuery({
    ...getRequestOptions(
      `${getBotPath(botId)}/decisions/${encodeURIComponent(decisionId)}`
    ),
    queryKey: ['decision', 'public', botId, decisionId]
  });

/** The `usePagedList` options of a public bot's 'decisions' or 'trades'. */
export const getPublicListSource = (botId, name) => ({
  ...PUBLIC_OPTIONS,
  path: `${getBotPath(botId)}/${name}`,
  meta: getBotMeta(botId)
});

/** A signed-in user can include their own private bots. */
export const useComparison = (botIds, period) =>
  useQuery({
    ...getRequestOptions(
      useIsSignedIn() ? '/comparison' : '/public/comparison',
      { botIds: botIds.join(','), period }
    ),
    enabled: botIds.length > 0,
    placeholderData: keepPreviousData,
    meta: { resources: ['bot'] }
  });
