import { api } from './client';

/** Reads the bots past the cache: a confirmation must name those that are running now. */
export const fetchAffectedBots = async (isAffected = () => true) => {
  const bots = (await api.get('/bots')).items.filter(isAffected);
  const listNames = isRunning =>
    bots
      .filter(bot => (bot.state === 'running') === isRunning)
      .map(bot => bot.name);
  return { runningNames: listNames(true), idleNames: listNames(false) };
};
