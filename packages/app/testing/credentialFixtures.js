import moment from 'moment';

const fromNow = (amount, unit) => moment().add(amount, unit).toISOString();

export const ACCOUNT_ADDRESS = '0x7a3f5be01d2c48a6907e3b1f44d8c02a6b75c91e';
export const API_WALLET_KEY = `0x${'1b'.repeat(32)}`;
export const RECOVERY_PHRASE =
  'apple river stone cloud table horse green light music paper ocean tiger';

const PASSED_CHECKS = [
  {
    name: 'accountMode',
    passed: true,
    title: 'Manual account mode',
    detail: 'Your account is set up correctly.'
  },
  {
    name: 'collateral',
    passed: true,
    title: 'Collateral in perps',
    detail: '$12,486.55 of equity.'
  },
  {
    name: 'authorization',
    passed: true,
    title: 'API wallet authorized',
    detail: 'It can trade, but cannot withdraw.'
  }
];

const FAILURE_TEXTS = {
  authorization: {
    title: 'API wallet not authorized',
    detail:
      'Open the API page on your exchange, choose Authorize next to this wallet, then verify again.'
  },
  collateral: {
    title: 'Your funds are in spot',
    detail:
      '$800.00 is in your spot balance. Transfer USDC from spot to perps on your exchange, then verify again.'
  }
};

export const buildConnection = ({ validDays = 150, ...overrides } = {}) => ({
  status: 'ok',
  isSaved: true,
  accountAddress: ACCOUNT_ADDRESS,
  apiWalletAddress: '0x52d09c1e7b6a4f38e2d5a90c3b8f17e46d20a4b7',
  apiWalletExpiresAt: fromNow(validDays * 24 + 1, 'hours'),
  checks: PASSED_CHECKS,
  lastError: null,
  equityUsd: 12486.55,
  takerFeeRate: 0.00045,
  makerFeeRate: 0.00015,
  verifiedAt: fromNow(-3, 'hours'),
  ...overrides
});

export const buildFailedConnection = (checkName, overrides) =>
  buildConnection({
    status: 'error',
    lastError: FAILURE_TEXTS[checkName].title,
    checks: PASSED_CHECKS.map(check =>
      check.name === checkName
        ? { ...check, passed: false, ...FAILURE_TEXTS[checkName] }
        : check
    ),
    ...overrides
  });

export const NO_CREDIT_FAILURE = {
  reason: 'no_credit',
  message: 'Your OpenAI account has no credit left.',
  nextStep: 'Add credit or raise your spending limit at OpenAI, then try again.'
};

export const buildProviderKey = overrides => ({
  id: 'key-1',
  provider: 'openai',
  label: 'Personal',
  last4: '4f2a',
  status: 'ok',
  failure: null,
  testedAt: fromNow(-2, 'hours'),
  createdAt: fromNow(-9, 'days'),
  ...overrides
});
