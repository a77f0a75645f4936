import { formatNumber, formatUsd } from '../../../format';
import { i18n } from '../../../i18n';

/** @typedef {import('../../../api/providerKeys').ProviderModel} ProviderModel */

const MINUTES_PER_DAY = 1440;
const TOKENS_PER_PRICE_UNIT = 1000000;

export const countDailyDecisions = frequencyMin =>
  MINUTES_PER_DAY / frequencyMin;

/** Returns null if the price or the bot's token counts are unknown. */
export const estimateDailyCost = (price, usage) => {
  if (!price || !usage) return null;
  const costUsd =
    (usage.inputTokens * price.inputUsdPerMillion +
      usage.outputTokens * price.outputUsdPerMillion) /
    TOKENS_PER_PRICE_UNIT;
  return costUsd * countDailyDecisions(usage.frequencyMin);
};

export const formatDailyCost = costUsd =>
  costUsd > 0 && costUsd < 0.01 ? `<${formatUsd(0.01)}` : formatUsd(costUsd);

export const describeLatency = ({ latencyMs, isUnlisted }) => {
  if (isUnlisted) return i18n.t('modelChoice.unlisted');
  if (latencyMs === null) return i18n.t('modelChoice.notTried');
  return i18n.t('modelChoice.latency', {
    seconds: formatNumber(Math.max(latencyMs / 1000, 0.1), {
      maxDecimals: latencyMs < 1000 ? 1 : 0
    })
  });
};

/** Keeps the models whose name or id contains every word of `searchText`. */
export const searchModels = (models, searchText) => {
  const words = searchText.toLowerCase().match(/[a-z0-9.]+/g) ?? [];
  if (words.length === 0) return searchText.trim() ? [] : models;
  return models.filter(({ id, name }) =>
    words.every(word => `${id} ${name}`.toLowerCase().includes(word))
  );
};

const createUnlistedModel = id => ({
  id,
  name: id,
  price: null,
  latencyMs: null,
  reasoningEfforts: [],
  isUnlisted: true
});

/**
 * Orders `models`: `firstId`, then those that the owner has used, then the rest.
 * A `firstId` that the provider does not list gets a row of its own.
 */
export const orderModels = (models, firstId) => {
  const first =
    models.find(model => model.id === firstId) ?? createUnlistedModel(firstId);
  const others = models.filter(model => model.id !== firstId);
  return [
    ...(firstId ? [first] : []),
    ...others.filter(model => model.latencyMs !== null),
    ...others.filter(model => model.latencyMs === null)
  ];
};
