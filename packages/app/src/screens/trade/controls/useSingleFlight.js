import { useRef } from 'react';

import { playErrorHaptic } from '../../../platform/haptics';
import { showErrorToast } from '../../../store/toast';

/** Wraps an async action so that a call during the previous one is ignored. A failure is shown as a toast. */
export const useSingleFlight = runAction => {
  // A ref, because the second tap of a double tap can arrive before the next render.
  const isInFlight = useRef(false);

  return async (...args) => {
    if (isInFlight.current) return;
    isInFlight.current = true;
    await runAction(...args).catch(error => {
      playErrorHaptic();
      showErrorToast(error);
    });
    isInFlight.current = false;
  };
};
