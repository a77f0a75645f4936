import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { api } from './client';

const RESULT_RESOURCES = ['bot', 'decision', 'fill', 'trade', 'ledger'];
// Prices move open positions without any change being published.
const PRICE_POLL_INTERVAL_MS = 30000;

const useResultQuery = ({ botId, name, params, ...options }) =>
  useQuery({
    queryKey: ['results', botId, name, params],
    queryFn: ({ signal }) =>
      api.get(`/bots/${botId}/${name}`, { params, signal }),
    refetchInterval: PRICE_POLL_INTERVAL_MS,
    meta: { resources: RESULT_RESOURCES, botId },
    ...options
  });

export const useOverview = options =>
  useQuery({
    queryKey: ['overview'],
    queryFn: ({ signal }) => api.get('/overview', { signal }),
    refetchInterval: PRICE_POLL_INTERVAL_MS,
    meta: { resources: [...RESULT_RESOURCES, 'exchangeConnection'] },
    ...options
  });

// Not refetched for each decision: a hold changes no line of a 7-day chart.
export const useOverviewHistory = options =>
  useQuery({
    queryKey: ['overviewHistory'],
    queryFn: ({ signal }) => api.get('/overview/history', { signal }),
    refetchInterval: PRICE_POLL_INTERVAL_MS,
    meta: { resources: ['fill', 'exchangeConnection'] },
    ...options
  });

/** Without `ledgerId`, these hooks read the ledger of the current exchange account. */
export const useBotStats = (botId, ledgerId) =>
  useResultQuery({ botId, name: 'stats', params: { ledgerId } });

export const useBotEquity = (botId, ledgerId, period) =>
  useResultQuery({
    botId,
    name: 'equity',
    params: { ledgerId, period },
    placeholderData: keepPreviousData
  });

/** The `usePagedList` options of a bot's closed trades. */
export const getClosedTradeSource = (botId, ledgerId) => ({
  path: `/bots/${botId}/trades`,
  params: { ledgerId },
  meta: { resources: ['trade', 'ledger'], botId }
});

export const useBotExposure = botId =>
  useResultQuery({
    botId,
    name: 'positions',
    meta: { resources: [...RESULT_RESOURCES, 'order'], botId }
  });

export const useBotLedgers = botId =>
  useResultQuery({
    botId,
    name: 'ledgers',
    refetchInterval: false,
    meta: { resources: ['ledger'], botId }
  });
