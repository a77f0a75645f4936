/**
 * @param {Pick<import('./account.js').Account, 'session' | 'bots'>} account
 * @param {number} hostedCount The bots that run on this computer.
 */
export const describeStatus = ({ session, bots }, hostedCount = 0) => {
  if (!session) return 'Not signed in';
  if (!bots) return 'Waiting for network';
  const runningCount = bots.filter(({ state }) => state === 'running').length;
  if (runningCount === 0) return 'No bots running';
  const total =
    runningCount === 1 ? '1 bot running' : `${runningCount} bots running`;
  if (hostedCount === 0) return total;
  return hostedCount >= runningCount
    ? `${total} on this computer`
    : `${total}, ${hostedCount} on this computer`;
};
