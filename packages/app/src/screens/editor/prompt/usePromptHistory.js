import { useEffect, useState } from 'react';

import { createHistory, recordText, redoStep, undoStep } from './textHistory';

/** Records every change of `prompt`, so that a template or a merge can be undone like typing. */
export const usePromptHistory = (prompt, onChange) => {
  const [history, setHistory] = useState(() => createHistory(prompt));
  useEffect(() => {
    const now = Date.now();
    setHistory(current => recordText(current, prompt, now));
  }, [prompt]);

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
