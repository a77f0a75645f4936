import { useMutation } from '@tanstack/react-query';

import { api } from './client';
import { NEW_BOT_ID } from './drafts';

/** Takes `{settings, variants, replayDecisionId}` and resolves to `{decisionIds}`, in variant order. */
export const useStartDryRun = botId =>
  useMutation({
    mutationFn: body =>
      api.post(
        botId === NEW_BOT_ID ? '/dry-runs' : `/bots/${botId}/dry-run`,
        body
      )
  });
