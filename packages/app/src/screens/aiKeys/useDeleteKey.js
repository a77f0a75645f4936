import { useTranslation } from 'react-i18next';

import { PROVIDERS } from './providers';
import { fetchAffectedBots } from '../../api/affectedBots';
import { useDeleteProviderKey } from '../../api/providerKeys';
import { useConfirm } from '../../components';
import { showToast } from '../../store/toast';
import { useSingleFlight } from '../useSingleFlight';

export const useDeleteKey = ({ id, label, provider }) => {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const deletion = useDeleteProviderKey();

  const describeBots = (textName, names) =>
    names.length > 0 &&
    t(`aiKeys.remove.${textName}`, {
      count: names.length,
      names: names.join(', ')
    });

  const confirmDeletion = async () => {
    const { runningNames, idleNames } = await fetchAffectedBots(
      bot => bot.providerKeyId === id
    );
    const sentences = [
      describeBots('stopsBots', runningNames),
      describeBots('idleBots', idleNames),
      runningNames.length + idleNames.length === 0 && t('aiKeys.remove.noBots'),
      t('aiKeys.remove.staysValid', { provider: PROVIDERS[provider].name })
    ];
    return confirm({
      title: t('aiKeys.remove.title', { label }),
      message: sentences.filter(Boolean).join(' '),
      confirmLabel: t('aiKeys.remove.confirm')
    });
  };

  const deleteKey = useSingleFlight(async () => {
    if (!(await confirmDeletion())) return;
    await deletion.mutateAsync(id);
    showToast(t('aiKeys.remove.done'));
  });

  return { deleteKey, isDeleting: deletion.isPending };
};
