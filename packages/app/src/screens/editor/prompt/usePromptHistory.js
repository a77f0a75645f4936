import { useEffect, useState } from 'react';
import { useFormContext } from 'react-hook-form';

import { createHistory, recordText, redoStep, undoStep } from './textHistory';

/** Records every change of the prompt, so that a template or a merge can be undone like typing. */
export const usePromptHistory = onChange => {
  const { getValues, subscribe } = useFormContext();
  const [history, setHistory] = useState(() =>
    createHistory(getValues('prompt'))
  );

  useEffect(
    () =>
      subscribe({
        name: 'prompt',
        formState: { values: true },
        callback: ({ values: { prompt } }) => {
          const now = Date.now();
          setHistory(current => recordText(current, prompt, now));
        }
      }),
    [subscribe]
  );

  const applyStep = step => {
    const nextHistory = step(history);
    setHistory(nextHistory);
    onChange(nextHistory.text);
  };

  return {
    undoEdit: history.past.length > 0 ? () => applyStep(undoStep) : null,
    redoEdit: history.future.length > 0 ? () => applyStep(redoStep) : null
  };
};
