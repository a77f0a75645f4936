import { useState } from 'react';
import { useStore } from 'zustand';

import { getConflicts } from './draftState';

/** The sheet opens by itself when conflicts appear, and stays closed once the owner has closed it. */
export const useConflictSheet = store => {
  const hasConflicts = useStore(store, state => getConflicts(state).length > 0);
  const [isDismissed, setIsDismissed] = useState(false);
  if (isDismissed && !hasConflicts) setIsDismissed(false);

  return {
    isOpen: hasConflicts && !isDismissed,
    open: () => setIsDismissed(false),
    close: () => setIsDismissed(true)
  };
};
