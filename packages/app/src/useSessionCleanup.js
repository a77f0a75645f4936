import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { i18n } from './i18n';
import { dismissSystemNotifications } from './platform/push/systemNotifications';
import { deleteSavedCsvFiles } from './platform/saveCsv';
import { subscribeToToken } from './platform/tokenStorage';
import { deleteSentDrafts } from './screens/editor/draft/unsentDrafts';
import { useSession } from './store/session';

const clearAccountData = queryClient => {
  queryClient.clear();
  // Unsent edits wait for their owner's next sign-in. Only the owner's own sign-out deletes them.
  Promise.all([
    deleteSentDrafts(),
    dismissSystemNotifications(),
    deleteSavedCsvFiles()
  ]).catch(console.warn);
};

// Not `endSession`, which would delete a token that the other tab has just stored.
const leaveReplacedSession = storedToken => {
  const { token } = useSession.getState();
  if (!token || token === storedToken) return;
  const reasonName = storedToken ? 'replaced' : 'signedOut';
  useSession.setState({
    token: null,
    signOutReason: i18n.t(`settings.otherTab.${reasonName}`)
  });
};

/** Keeps one account's data from outliving its session on this device, in any tab. */
export const useSessionCleanup = () => {
  const queryClient = useQueryClient();

  useEffect(() => subscribeToToken(leaveReplacedSession), []);
  useEffect(
    () =>
      useSession.subscribe(({ token }, previous) => {
        if (previous.token && token !== previous.token)
          clearAccountData(queryClient);
      }),
    [queryClient]
  );
};
