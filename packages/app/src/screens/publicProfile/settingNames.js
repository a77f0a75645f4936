import { FIELDS_BY_TAB } from '../editor/form/fields';

/** The settings that a public profile shows beside the prompt, by editor tab. */
export const PUBLIC_SETTINGS_BY_TAB = {
  model: ['model', 'reasoningEffort'],
  context: FIELDS_BY_TAB.context,
  risk: FIELDS_BY_TAB.risk
};
