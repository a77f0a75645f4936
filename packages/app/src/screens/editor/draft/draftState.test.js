import {
  applyRemote,
  applySave,
  buildUpload,
  createDraftState,
  getConflicts,
  resolveConflict
} from './draftState';
import { buildSavedBot } from '../../../../testing/editorFixtures';

const bot = buildSavedBot();

const buildRemote = (values, overrides) => ({
  ...createDraftState(bot).remote,
  values,
  ...overrides
});
const editValues = (changes, state = createDraftState(bot)) => ({
  ...state,
  values: { ...state.values, ...changes }
});
const getConflictNames = state => getConflicts(state).map(({ name }) => name);

test('only the edited fields are uploaded', () => {
  expect(buildUpload(editValues({ name: 'Phone' }))).toEqual({
    baseVersion: 7,
    baseValues: {},
    values: { name: 'Phone' }
  });
});

test('another spelling of the saved number is not an edit', () => {
  expect(buildUpload(editValues({ sizingValue: '$2500' }))).toBeNull();
});

test('a download does not rewrite a number that is being typed', () => {
  expect(
    applyRemote(editValues({ stopLossPct: '2.' }), buildRemote({})).values
      .stopLossPct
  ).toBe('2.');
});

test('edits to different fields merge', () => {
  const state = applyRemote(
    editValues({ name: 'Phone' }),
    buildRemote({ prompt: 'Computer' })
  );
  expect(state.values).toMatchObject({ name: 'Phone', prompt: 'Computer' });
});

describe('edits to the same field', () => {
  const remote = buildRemote({ prompt: 'Computer' });
  const state = applyRemote(editValues({ prompt: 'Phone' }), remote);

  test('keep both values', () => {
    expect([
      state.values.prompt,
      getConflicts(state)[0].otherValues.prompt
    ]).toEqual(['Phone', 'Computer']);
  });

  test('stay in conflict through the next download', () => {
    expect(getConflictNames(applyRemote(state, remote))).toEqual(['prompt']);
  });

  test('upload nothing before the owner chooses', () => {
    expect(buildUpload(state)).toBeNull();
  });

  test('upload the chosen value', () => {
    const resolvedState = {
      ...state,
      ...resolveConflict(state, 'prompt', state.values)
    };
    expect(buildUpload(resolvedState).values).toEqual({ prompt: 'Phone' });
  });
});

test('an amount does not merge with a sizing mode chosen elsewhere', () => {
  const state = applyRemote(
    editValues({ sizingValue: '50' }),
    buildRemote({ sizingMode: 'pctEquity' })
  );
  expect([state.values.sizingMode, getConflictNames(state)]).toEqual([
    'fixedUsd',
    ['sizingValue']
  ]);
});

test('an upload whose answer was lost does not conflict with later typing', () => {
  const sentState = editValues({ prompt: 'ab' });
  const state = editValues(
    { prompt: 'abc' },
    { ...sentState, sentValues: sentState.values }
  );
  expect(
    buildUpload(applyRemote(state, buildRemote({ prompt: 'ab' }))).values
  ).toEqual({ prompt: 'abc' });
});

test('a drafted field that was saved differently elsewhere is a conflict', () => {
  const remote = buildRemote(
    { maxLeverage: '10' },
    {
      bot: { ...bot, version: 8, maxLeverage: 3 },
      outdatedFields: ['maxLeverage']
    }
  );
  expect(getConflictNames(applyRemote(createDraftState(bot), remote))).toEqual([
    'maxLeverage'
  ]);
});

test('a new bot with unsent edits stays whole when its draft is cleared elsewhere', () => {
  const syncedState = applyRemote(
    createDraftState(null),
    buildRemote({ name: 'Phone' }, { bot: null })
  );
  const state = applyRemote(
    editValues({ prompt: 'Unsent' }, syncedState),
    buildRemote({}, { bot: null })
  );
  expect(state.values).toMatchObject({ name: 'Phone', prompt: 'Unsent' });
});

test('text typed during a Save stays in the draft', () => {
  const submittedState = editValues({ name: 'Saved' });
  const state = applySave(
    editValues({ prompt: 'Later' }, submittedState),
    submittedState.values,
    {
      ...bot,
      name: 'Saved'
    }
  );
  expect(buildUpload(state).values).toEqual({ prompt: 'Later' });
});
