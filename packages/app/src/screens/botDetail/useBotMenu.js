import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeleteBot } from './useDeleteBot';
import { useCopyMutation } from '../../api/botControls';
import { useOpenRoute } from '../../navigation/actions';
import { showToast } from '../../store/toast';
import { useExportOptions } from '../csvExport/useExportOptions';
import { useOpenDryRun } from '../dryRun/useOpenDryRun';
import { useSingleFlight } from '../useSingleFlight';

const useDuplicateBot = bot => {
  const { t } = useTranslation();
  const openRoute = useOpenRoute();
  const mutation = useCopyMutation(bot.id);
  // Kept after a failure, so that a retry of a request that did arrive makes no second copy.
  const [idempotencyKey, setIdempotencyKey] = useState(() => randomUUID());

  return useSingleFlight(async () => {
    const copy = await mutation.mutateAsync(idempotencyKey);
    setIdempotencyKey(randomUUID());
    showToast(t('botDetail.duplicated'));
    openRoute('BotEditor', { botId: copy.id });
  });
};

/** The options of the bot's menu, by name. */
export const useBotMenu = bot => {
  const { t } = useTranslation();
  const openRoute = useOpenRoute();
  const openDryRun = useOpenDryRun();
  const [exportDecisions, exportFills] = useExportOptions(bot);
  const params = { botId: bot.id };

  return {
    edit: {
      label: t('botDetail.menu.edit'),
      icon: 'edit-2',
      onPress: () => openRoute('BotEditor', params)
    },
    dryRun: {
      label: t('botDetail.menu.dryRun'),
      icon: 'zap',
      onPress: () => openDryRun(params)
    },
    versions: {
      label: t('botDetail.menu.versions'),
      icon: 'clock',
      onPress: () => openRoute('BotVersions', params)
    },
    duplicate: {
      label: t('botDetail.menu.duplicate'),
      icon: 'copy',
      onPress: useDuplicateBot(bot)
    },
    exportDecisions,
    exportFills,
    delete: {
      label: t('botDetail.menu.delete'),
      icon: 'trash-2',
      isDestructive: true,
      onPress: useDeleteBot(bot)
    }
  };
};
