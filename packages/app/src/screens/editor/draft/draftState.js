import { getFieldGroup, isSameGroup, mergeValues } from './mergeValues';
import { DEFAULT_SETTINGS } from '../form/fields';
import {
  findChangedFields,
  isSameValue,
  pickValues,
  toFormValues
} from '../form/formValues';

/**
 * @typedef {object} DraftState
 * @property {object} values The whole form on this device.
 * @property {import('../../../api/schema').components['schemas']['Draft']} remote The server's last answer.
 * @property {object | null} sentValues The form at the last upload whose answer has not arrived.
 * @property {string[]} conflictFields Edited both here and in the server's draft.
 * @property {string[]} reviewedFields Those of `remote.outdatedFields` that the owner has decided.
 */

const getSavedValues = remote => toFormValues(remote.bot ?? DEFAULT_SETTINGS);
const getRemoteValues = remote => ({
  ...getSavedValues(remote),
  ...remote.values
});

/** @returns {DraftState} */
export const createDraftState = bot => {
  const remote = {
    bot,
    revision: 0,
    values: {},
    outdatedFields: [],
    createdBotId: null
  };
  return {
    values: getSavedValues(remote),
    remote,
    sentValues: null,
    conflictFields: [],
    reviewedFields: []
  };
};

export const getEditedFields = ({ remote, values }) =>
  findChangedFields(getSavedValues(remote), values);

export const hasUnsentEdits = ({ remote, values }) =>
  findChangedFields(getRemoteValues(remote), values).length > 0;

const getGroupNames = names => [
  ...new Set(names.map(name => getFieldGroup(name)[0]))
];

/** Each conflict is `{name, otherValues, isSaved}`; `isSaved` if the other side is a saved version. */
export const getConflicts = ({
  remote,
  values,
  conflictFields,
  reviewedFields
}) => {
  const outdatedFields = remote.outdatedFields.filter(
    name => !reviewedFields.includes(name) && !conflictFields.includes(name)
  );
  return [
    ...getGroupNames(conflictFields).map(name => ({
      name,
      otherValues: getRemoteValues(remote),
      isSaved: !getFieldGroup(name).some(member => member in remote.values)
    })),
    ...getGroupNames(outdatedFields).map(name => ({
      name,
      otherValues: getSavedValues(remote),
      isSaved: true
    }))
  ].filter(({ name, otherValues }) => !isSameGroup(name, values, otherValues));
};

// An upload that the server stored is this device's own edit, even if its answer was lost.
const getMergeBase = ({ remote, sentValues }, nextRemoteValues) => {
  const storedFields = Object.keys(sentValues ?? {}).filter(name =>
    isSameValue(name, sentValues, nextRemoteValues)
  );
  return {
    ...getRemoteValues(remote),
    ...pickValues(sentValues, storedFields)
  };
};

const isNewBotDraftCleared = (previous, next) =>
  !next.bot &&
  Object.keys(previous.values).length > 0 &&
  Object.keys(next.values).length === 0;

/** @returns {DraftState} */
export const applyRemote = (state, remote) => {
  const remoteValues = getRemoteValues(remote);
  // Merging would leave the unsent edits in an otherwise blank form.
  const keepsLocalValues =
    isNewBotDraftCleared(state.remote, remote) && hasUnsentEdits(state);
  const base = keepsLocalValues
    ? remoteValues
    : getMergeBase(state, remoteValues);
  const { values, conflictFields } = mergeValues(
    base,
    state.values,
    remoteValues
  );

  return {
    values,
    remote,
    sentValues: null,
    conflictFields: [
      ...new Set([...state.conflictFields, ...conflictFields])
    ].filter(name => !isSameGroup(name, values, remoteValues)),
    reviewedFields:
      remote.bot?.version === state.remote.bot?.version
        ? state.reviewedFields
        : []
  };
};

/** The state after `submittedValues` were saved as `bot`. Edits typed during the request remain. */
export const applySave = (state, submittedValues, bot) => {
  if (!state.remote.bot) return createDraftState(null);
  const savedState = createDraftState(bot);
  const { values } = mergeValues(
    submittedValues,
    state.values,
    savedState.values
  );
  return { ...savedState, values };
};

/** Takes the field `name`, and those linked to it, from `chosenValues`. */
export const resolveConflict = (state, name, chosenValues) => {
  const names = getFieldGroup(name);
  return {
    values: { ...state.values, ...pickValues(chosenValues, names) },
    conflictFields: state.conflictFields.filter(
      field => !names.includes(field)
    ),
    reviewedFields: [...state.reviewedFields, ...names]
  };
};

export const discardEdits = ({ remote }) => ({
  values: getSavedValues(remote),
  conflictFields: []
});

/** The body of the upload that is due, or null. Nothing is uploaded over an open conflict. */
export const buildUpload = state => {
  const { remote, values } = state;
  const isDue = hasUnsentEdits(state) || remote.outdatedFields.length > 0;
  if (!isDue || getConflicts(state).length > 0) return null;
  return {
    baseVersion: remote.bot?.version ?? null,
    baseValues: remote.values,
    values: pickValues(values, getEditedFields(state))
  };
};
