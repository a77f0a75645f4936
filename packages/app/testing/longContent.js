/** The longest name that a bot can have, with and without a place to wrap. */
export const LONG_NAME = 'The patient weekend trend follower no. 2';
export const UNBROKEN_NAME = 'WeekendMomentumMachineWithWideMargins_v2';

export const LONG_MODEL =
  'open-lab/an-unlisted-model-with-a-very-long-name-2027-01-09-preview';
export const LONG_EMAIL =
  'mira.kowalczyk.trading.account@a-rather-long-company.example';
export const LONG_URL = `https://status.example/incidents/${'0123456789abcdef'.repeat(4)}`;
