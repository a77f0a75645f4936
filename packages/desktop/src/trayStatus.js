/** @param {Pick<import('./account.js').Account, 'session' | 'bots'>} account */
export const describeStatus = ({ session, bots }) => {
  if (!session) return 'Not signed in';
  if (!bots) return 'Waiting for network';
  const runningCount = bots.filter(({ state }) => state === 'running').length;
  if (runningCount === 0) return 'No bots running';
  return runningCount === 1 ? '1 bot running' : `${runningCount} bots running`;
};
