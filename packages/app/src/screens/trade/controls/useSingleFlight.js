import { useRef } from 'react';

import { playErrorHaptic } from '../../../platform/haptics';
import { showErrorToast } from '../../../store/toast';

/** Wraps an async action so that a call during the previous one is ignored. A failure is shown as a toast. */
export const useSingleFlight = runAction => {
  // A ref, because the second tap of a double tap can arrive before the next render.
  const isInFlight = useRef(false);

  return (...args) => {
    if (isInFlight.current) return;
    isInFlight.current = true;
    runAction(...args)
      .catch(error => {
        playErrorHaptic();
        showErrorToast(error);
      })
      .finally(() => {
        isInFlight.current = false;
      });
  };
};
