import { useEffect, useState } from 'react';
import { useFormContext } from 'react-hook-form';

const SETTLE_DELAY_MS = 400;

/** The form's values once typing has paused, so that nothing costly runs per keystroke. */
export const useSettledValues = (minDelayMs = 0) => {
  const { getValues, subscribe } = useFormContext();
  const [values, setValues] = useState(() => ({ ...getValues() }));

  useEffect(() => {
    let timer;
    const unsubscribe = subscribe({
      formState: { values: true },
      callback: ({ name }) => {
        clearTimeout(timer);
        timer = setTimeout(
          () => setValues({ ...getValues() }),
          Math.max(name === 'prompt' ? SETTLE_DELAY_MS : 0, minDelayMs)
        );
      }
    });
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [getValues, subscribe, minDelayMs]);

  return values;
};
