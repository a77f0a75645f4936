/**
 * @typedef {object} Comparison
 * @property {string[]} decisionIds The last run: the draft's own decision, then those it is compared with.
 * @property {import('../editor/model/ModelPicker').ModelChoice[]} extraModels Of the decisions after the first.
 */

export const MAX_MODEL_COUNT = 4;

export const EMPTY_COMPARISON = { decisionIds: [], extraModels: [] };

const splitList = text => (text ? String(text).split(',') : []);

/** As route parameters, a comparison survives a reload. A model name has no comma, and a key id no colon. */
export const toRouteParams = ({ decisionIds, extraModels }) => ({
  decisions: decisionIds.join(','),
  models:
    extraModels
      .map(({ providerKeyId, model }) => `${providerKeyId}:${model}`)
      .join(',') || undefined
});

export const fromRouteParams = ({ decisions, models }) => ({
  decisionIds: splitList(decisions).slice(0, MAX_MODEL_COUNT),
  extraModels: splitList(models)
    .slice(0, MAX_MODEL_COUNT - 1)
    .map(text => {
      const [providerKeyId, ...modelParts] = text.split(':');
      return { providerKeyId, model: modelParts.join(':') };
    })
});

/** `index` counts decisions, so it is at least 1. */
export const removeModel = ({ decisionIds, extraModels }, index) => ({
  decisionIds: decisionIds.filter((_, position) => position !== index),
  extraModels: extraModels.filter((_, position) => position !== index - 1)
});

/** Makes the decision at `index` the first, and keeps `previousModel` in the comparison. */
export const promoteModel = (comparison, index, previousModel) => {
  const { decisionIds, extraModels } = removeModel(comparison, index);
  return {
    decisionIds: [comparison.decisionIds[index], ...decisionIds],
    extraModels: [previousModel, ...extraModels]
  };
};
