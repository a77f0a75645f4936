import { useState } from 'react';

import { dryRunSchema } from './form/botSchema';
import { useIsWide } from '../../components';
import { useOpenDryRun } from '../dryRun/useOpenDryRun';

/** `startDryRun(options)` runs the form's values: in the panel on a wide screen, else on its own screen. */
export const useStartDryRun = ({ botId, form, onInvalid }) => {
  const isWide = useIsWide();
  const openDryRun = useOpenDryRun();
  const [panelRequest, setPanelRequest] = useState(null);
  // A panel that mounts again after a resize must not repeat a paid request.
  if (panelRequest && !isWide) setPanelRequest(null);

  const startDryRun = options => {
    const [issue] =
      dryRunSchema.safeParse(form.getValues()).error?.issues ?? [];
    if (issue) {
      form.trigger(issue.path[0]);
      onInvalid(issue.path[0], issue.message);
    } else if (isWide) {
      setPanelRequest({ ...options });
    } else {
      openDryRun({ botId, ...options });
    }
  };

  return { startDryRun, panelRequest };
};
