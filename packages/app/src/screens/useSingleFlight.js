import { useDoubleTapGuard } from './useDoubleTapGuard';
import { playErrorHaptic } from '../platform/haptics';
import { showErrorToast } from '../store/toast';

const reportError = error => {
  playErrorHaptic();
  showErrorToast(error);
};

/** Wraps an async action so that a call during the previous one is ignored. A failure is shown as a toast. */
export const useSingleFlight = runAction => {
  const runGuardedAction = useDoubleTapGuard(runAction);
  return (...args) => {
    runGuardedAction(...args).catch(reportError);
  };
};
