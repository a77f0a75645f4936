import { useEffect, useEffectEvent } from 'react';

import { useEnterApp } from './useEnterApp';
import { subscribeToToken } from '../../platform/tokenStorage';
import { startSession } from '../../store/session';

/** Enters the app once the mailed link has signed in another tab of this browser. */
export const useSignInFromOtherTab = () => {
  const enterApp = useEnterApp();
  const adoptToken = useEffectEvent(async token => {
    await startSession(token);
    enterApp('Trade');
  });
  useEffect(() => subscribeToToken(token => token && adoptToken(token)), []);
};
