import { useWatch } from 'react-hook-form';

import { usePreview } from '../../../api/preview';
import { FIELDS_BY_TAB } from '../form/fields';
import { pickValues } from '../form/formValues';

// The limits add a fixed few tokens, so editing them needs no new request.
const INPUT_FIELDS = ['prompt', ...FIELDS_BY_TAB.context];

/** `usage` is the form's `{inputTokens, outputTokens, frequencyMin}`, or null until `query` has data. */
export const useModelUsage = botId => {
  const values = useWatch();
  const query = usePreview(botId, pickValues(values, INPUT_FIELDS), {
    staleTime: Infinity
  });
  const usage = query.data && {
    inputTokens: query.data.estimatedInputTokens,
    outputTokens: query.data.estimatedOutputTokens,
    frequencyMin: values.frequencyMin
  };
  return { usage: usage ?? null, query };
};
