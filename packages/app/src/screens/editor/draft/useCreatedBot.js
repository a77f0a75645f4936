import { useEffect, useEffectEvent } from 'react';

import { getEditedFields } from './draftState';

/** Calls `onCreated(botId)` when another device, or a request whose answer was lost, saves this draft. */
export const useCreatedBot = (store, hasSynchronized, onCreated) => {
  const notifyCreated = useEffectEvent(onCreated);
  useEffect(() => {
    // The first download can name a bot that was created long ago.
    if (!hasSynchronized) return;
    return store.subscribe((state, previous) => {
      const { createdBotId } = state.remote;
      const isCreated =
        createdBotId && createdBotId !== previous.remote.createdBotId;
      const wasEdited = getEditedFields(previous).length > 0;
      if (isCreated && wasEdited && getEditedFields(state).length === 0)
        notifyCreated(createdBotId);
    });
  }, [store, hasSynchronized]);
};
