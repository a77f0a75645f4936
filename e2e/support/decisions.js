// Model replies for `queueDecision`.

export const HOLD = { summary: 'No edge after fees.', actions: [] };

const createLong = (notionalUsd, leverage) => ({
  summary: 'The trend is up.',
  actions: [
    {
      action: 'open_long',
      symbol: 'BTC',
      order_type: 'market',
      notional_usd: notionalUsd,
      leverage,
      reason: 'Trend.'
    }
  ]
});

export const LONG_BTC = createLong(100, 2);
export const OVERSIZED_LONG = createLong(9000, 10);
