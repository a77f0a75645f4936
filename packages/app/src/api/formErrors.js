/**
 * Shows an ApiError on a react-hook-form: each of `error.fields` at its field, and `error.reason`
 * as `formState.errors.root.message` when no field of the form is named.
 */
export const applyServerErrors = (form, error) => {
  const values = form.getValues();
  const fieldErrors = Object.entries(error.fields ?? {}).filter(
    ([name]) => name in values
  );

  for (const [name, messages] of fieldErrors) {
    form.setError(name, { type: 'server', message: getFirstMessage(messages) });
  }
  if (fieldErrors.length === 0)
    form.setError('root', { type: 'server', message: error.message });
};

// The server nests messages in arrays, and in objects keyed by list index.
const getFirstMessage = messages =>
  typeof messages === 'string'
    ? messages
    : getFirstMessage(Object.values(messages)[0]);
