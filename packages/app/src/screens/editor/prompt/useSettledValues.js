import { useEffect, useState } from 'react';
import { useFormContext } from 'react-hook-form';

const SETTLE_DELAY_MS = 400;

/** The form's values once typing has paused, so that nothing costly runs per keystroke. */
export const useSettledValues = () => {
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
          name === 'prompt' ? SETTLE_DELAY_MS : 0
        );
      }
    });
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [getValues, subscribe]);

  return values;
};
