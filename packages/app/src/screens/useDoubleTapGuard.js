import { useRef } from 'react';

/** Wraps an async action so that a call is ignored until the previous one has settled. */
export const useDoubleTapGuard = runAction => {
  // A ref, because the second tap can arrive before the next render.
  const isInFlight = useRef(false);

  return async (...args) => {
    if (isInFlight.current) return;
    isInFlight.current = true;
    try {
      await runAction(...args);
    } finally {
      isInFlight.current = false;
    }
  };
};
