import { useEffect, useState } from 'react';

import { useOpenRoute } from '../../navigation/actions';

// A run costs money, so the request stays out of the URL, where a reload or a link would repeat it.
let pendingRequest = null;

/** Returns `openDryRun({botId, replayDecisionId, compareVersion, compareModels})`, which also runs it. */
export const useOpenDryRun = () => {
  const openRoute = useOpenRoute();
  return ({ compareModels = false, ...params }) => {
    pendingRequest = { compareModels };
    openRoute('DryRun', params);
  };
};

/** The request that opened the calling screen, or null after a reload or a link. */
export const useOpeningRequest = () => {
  const [request] = useState(() => pendingRequest);
  useEffect(() => {
    pendingRequest = null;
  }, []);
  return request;
};
