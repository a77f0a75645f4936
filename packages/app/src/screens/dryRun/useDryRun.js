import { useQueries } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import { MAX_MODEL_COUNT, promoteModel, removeModel } from './comparison';
import { getDecisionQueryOptions } from '../../api/decisions';
import { useStartDryRun } from '../../api/dryRuns';
import { useProviderKeys } from '../../api/providerKeys';
import { dryRunSchema } from '../editor/form/botSchema';
import { findChangedFields, pickValues } from '../editor/form/formValues';
import { isSameChoice } from '../editor/model/ModelPicker';
import { selectModel } from '../editor/model/selectModel';
import { useDoubleTapGuard } from '../useDoubleTapGuard';

const FIELDS_WITHOUT_EFFECT = ['name', 'isPublic'];

const getOwnModel = values => pickValues(values, ['providerKeyId', 'model']);
const hasModel = ({ providerKeyId, model }) => Boolean(providerKeyId && model);

/** Returns `{choice, query}` per answer. A variant in `startingVariants` has no query yet. */
const listCards = ({ ownModel, extraModels, queries, startingVariants }) => {
  const startedCards = queries.map((query, index) => ({
    query,
    choice: extraModels[index - 1] ?? ownModel
  }));
  if (!startingVariants) return startedCards;
  const startingCards = startingVariants.map(variant => ({
    choice: variant.model ? variant : ownModel
  }));
  const isAddingModel = Boolean(startingVariants[0].model);
  return isAddingModel ? [...startedCards, ...startingCards] : startingCards;
};

/** All answers share one snapshot, but only a model that replied has counted its tokens. */
const findSnapshotDecision = cards => {
  const decisions = cards
    .map(({ query }) => query?.data)
    .filter(decision => decision?.contextSnapshot);
  return decisions.find(({ inputTokens }) => inputTokens) ?? decisions[0];
};

const useRequest = (request, onRequest) => {
  const handleRequest = useEffectEvent(onRequest);
  const handledRequest = useRef(null);
  useEffect(() => {
    if (!request || request === handledRequest.current) return;
    handledRequest.current = request;
    handleRequest(request);
  }, [request]);
};

/**
 * Runs the values of the surrounding FormProvider. Each new `request` object starts one run, or
 * with `compareModels` asks for another model first. The caller holds the `comparison`.
 */
export const useDryRun = ({
  botId,
  request,
  replayDecisionId,
  compareVersion,
  comparison,
  setComparison
}) => {
  const form = useFormContext();
  const values = useWatch();
  const start = useStartDryRun(botId);
  const keysQuery = useProviderKeys();
  const { decisionIds, extraModels } = comparison;
  const queries = useQueries({
    queries: decisionIds.map(getDecisionQueryOptions)
  });
  const [testedValues, setTestedValues] = useState(null);
  const [invalidField, setInvalidField] = useState(null);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const isRunning =
    start.isPending ||
    queries.some(
      query => !query.isError && (query.data?.status ?? 'pending') === 'pending'
    );
  const isOutdated =
    testedValues !== null &&
    findChangedFields(testedValues, values).some(
      name => !FIELDS_WITHOUT_EFFECT.includes(name)
    );

  const cards = listCards({
    ownModel: getOwnModel(values),
    extraModels,
    queries,
    startingVariants: start.isPending && start.variables.variants
  });
  const snapshotDecision = findSnapshotDecision(cards);

  const startRun = useDoubleTapGuard(
    (body, onSuccess) =>
      new Promise(resolve =>
        start.mutate(body, { onSuccess, onSettled: resolve })
      )
  );

  const sendRun = (body, onStarted) => {
    const formValues = { ...form.getValues() };
    const { data: settings, error } = dryRunSchema.safeParse(formValues);
    const issue = error?.issues[0];
    setInvalidField(
      issue ? { name: issue.path[0], message: issue.message } : null
    );
    if (issue || !hasModel(formValues)) return;

    startRun({ settings, ...body }, result => {
      setTestedValues(formValues);
      onStarted(result.decisionIds);
    });
  };

  const runModels = models => {
    const otherModels = models.filter(
      choice => !isSameChoice(choice, form.getValues())
    );
    const variants = [
      {},
      ...(compareVersion ? [{ version: compareVersion }] : otherModels)
    ];
    sendRun({ variants, replayDecisionId }, ids =>
      setComparison({ decisionIds: ids, extraModels: otherModels })
    );
  };
  const runAll = () => !isRunning && runModels(extraModels);

  // While the shown answers are current, only the new model is paid for, on their snapshot.
  const addModel = choice => {
    if ([values, ...extraModels].some(other => isSameChoice(other, choice)))
      return;
    const models = [...extraModels, choice];
    if (!snapshotDecision || !testedValues || isOutdated)
      return runModels(models);
    sendRun(
      { variants: [choice], replayDecisionId: snapshotDecision.id },
      ids =>
        setComparison({
          decisionIds: [...decisionIds, ...ids],
          extraModels: models
        })
    );
  };

  const selectOwnModel = choice => {
    selectModel(form, choice);
    runAll();
  };

  const adoptModel = index => {
    const previousModel = getOwnModel(testedValues ?? values);
    const choice = extraModels[index - 1];
    selectModel(form, choice);
    setComparison(promoteModel(comparison, index, previousModel));
    setTestedValues(
      testedValues && { ...testedValues, ...choice, reasoningEffort: null }
    );
  };

  const canAddModel =
    !compareVersion && extraModels.length + 1 < MAX_MODEL_COUNT;
  useRequest(request, ({ compareModels }) =>
    compareModels && canAddModel ? setIsPickerOpen(true) : runAll()
  );

  return {
    botId,
    replayDecisionId,
    compareVersion,
    keysQuery,
    cards,
    snapshotDecision,
    selectedModels: [getOwnModel(values), ...extraModels],
    hasModel: hasModel(values),
    canAddModel,
    isRunning,
    isOutdated,
    invalidField,
    startError: start.error,
    isPickerOpen,
    setIsPickerOpen,
    runAll,
    pickModel: hasModel(values) ? addModel : selectOwnModel,
    adoptModel,
    removeModel: index => setComparison(removeModel(comparison, index))
  };
};
