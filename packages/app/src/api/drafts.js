import { api } from './client';

/** Stands for the bot's id while the bot does not exist yet. */
export const NEW_BOT_ID = 'new';

/** @returns {Promise<import('./schema').components['schemas']['Draft']>} */
export const fetchDraft = botId => api.get(`/drafts/${botId}`);

/** @param {import('./schema').components['schemas']['DraftUpdate']} upload */
export const uploadDraft = (botId, upload) =>
  api.patch(`/drafts/${botId}`, upload);
