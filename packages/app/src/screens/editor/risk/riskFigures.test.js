import { PRESETS } from './presets';
import { computeRiskFigures, convertSizingValue } from './riskFigures';
import { describeLiquidation, listLimitNotices } from './riskNotices';
import { botSchema } from '../form/botSchema';
import { DEFAULT_SETTINGS } from '../form/fields';
import { toFormValues } from '../form/formValues';

// The inputs of server/tests/risk/builders.py. The expected values are the server's results for them.
const BTC = {
  symbol: 'BTC',
  markPrice: 100000,
  sizeDecimals: 5,
  maxLeverage: 40
};
const ETH = {
  symbol: 'ETH',
  markPrice: 2000,
  sizeDecimals: 4,
  maxLeverage: 25
};
const DOGE = {
  symbol: 'DOGE',
  markPrice: 0.082801,
  sizeDecimals: 1,
  maxLeverage: 3
};
const LIMITS = {
  ...DEFAULT_SETTINGS,
  sizingValue: 1000,
  maxLeverage: 5,
  maxExposureUsd: 5000
};
const PERCENT_SIZING = { sizingMode: 'pctEquity', sizingValue: 5 };
const WIDE_STOP = {
  sizingMode: 'pctEquity',
  sizingValue: 2,
  maxLeverage: 25,
  stopLossPct: 8
};

const computeFigures = (limits, { markets = [BTC], equityUsd = 10000 } = {}) =>
  computeRiskFigures(
    { ...LIMITS, ...limits },
    { equityUsd, takerFeeRate: 0.00045 },
    markets
  );

test.each([
  ['the fixed amount', {}, {}, 1000],
  ['equity times leverage', PERCENT_SIZING, {}, 2500],
  ['total exposure', { maxExposureUsd: 600 }, {}, 600],
  ['margin after fees and slippage', {}, { equityUsd: 100 }, 486.74],
  [
    'the leverage limit of the market',
    PERCENT_SIZING,
    { markets: [DOGE] },
    1500
  ],
  ['the leverage that the stop permits', WIDE_STOP, { markets: [ETH] }, 1800]
])('the largest order is set by %s', (_, limits, options, expectedUsd) => {
  expect(computeFigures(limits, options).largestOrderUsd).toBeCloseTo(
    expectedUsd
  );
});

test('the loss at a stop includes the fee of both orders', () => {
  expect(computeFigures({ sizingValue: 2500 }).stopLossUsd).toBeCloseTo(52.25);
});

test('the daily halt is a share of equity', () => {
  expect(
    computeFigures({ maxDailyLossPct: 5 }, { equityUsd: 5560 }).dailyHaltUsd
  ).toBe(278);
});

test('liquidation is measured from the mark, after the worst fill', () => {
  const [long, short] = computeFigures({}).entries;
  expect(long.liquidationDistancePct).toBeCloseTo(18.536);
  expect(short.liquidationDistancePct).toBeCloseTo(17.882);
});

test('a stop beyond liquidation names the lowered leverage', () => {
  expect(
    describeLiquidation(
      computeFigures(WIDE_STOP, { markets: [ETH] }),
      WIDE_STOP
    ).text
  ).toMatch('ETH orders are lowered to 9x');
});

describe('notices', () => {
  test.each([10, 10.5])(
    'an order of %d USD can never trade, as on the server',
    sizingValue => {
      const limits = { sizingValue, allowLong: false };
      expect(listLimitNotices(computeFigures(limits))).toMatchObject([
        { title: 'This bot can never trade.' }
      ]);
    }
  );

  test('a market whose size step exceeds the order is named', () => {
    const markets = [ETH, { ...BTC, sizeDecimals: 1 }];
    expect(listLimitNotices(computeFigures({}, { markets }))).toMatchObject([
      { title: 'This bot cannot trade BTC.' }
    ]);
  });

  test('a balance too small for the minimum asks for funds', () => {
    const [notice] = listLimitNotices(computeFigures({}, { equityUsd: 1 }));
    expect(notice.message).toMatch('Add funds');
  });

  test('a stop that loses more than the daily limit is reported', () => {
    const [notice] = listLimitNotices(
      computeFigures({ stopLossPct: 5 }, { equityUsd: 1000 })
    );
    expect(notice.message).toMatch('One stop loses more than the daily limit');
  });
});

describe.each(Object.entries(PRESETS))('the %s preset', (_, preset) => {
  test('is valid', () => {
    const settings = {
      ...DEFAULT_SETTINGS,
      ...preset,
      name: 'Bot',
      prompt: 'Follow the four-hour trend.'
    };
    expect(botSchema.safeParse(toFormValues(settings)).error).toBeUndefined();
  });

  test('raises no notice on the example balance', () => {
    expect(
      listLimitNotices(computeFigures(preset, { equityUsd: 1000 }))
    ).toEqual([]);
  });
});

test.each([
  [{ sizingMode: 'fixedUsd', sizingValue: 100 }, 0.2],
  [{ sizingMode: 'fixedUsd', sizingValue: 1 }, 0.01],
  [{ sizingMode: 'fixedUsd', sizingValue: 900000 }, 100],
  [PERCENT_SIZING, 2500]
])('%j converts to %d in the other mode', (sizing, expected) => {
  expect(convertSizingValue({ ...LIMITS, ...sizing }, 10000)).toBe(expected);
});
