import { setFormValues } from '../form/formValues';

/** Writes `{providerKeyId, model}` to the form. Another model may not accept the reasoning effort. */
export const selectModel = (form, choice) =>
  setFormValues(form, {
    ...choice,
    ...(choice.model !== form.getValues('model') && { reasoningEffort: null })
  });
