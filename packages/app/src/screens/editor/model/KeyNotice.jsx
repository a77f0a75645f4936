import { useTranslation } from 'react-i18next';

import { useTestProviderKey } from '../../../api/providerKeys';
import { Banner } from '../../../components';
import { showErrorToast } from '../../../store/toast';

/** Why a bot cannot start on this key yet. Renders nothing for a working key. */
export const KeyNotice = ({ providerKey: { id, status, failure } }) => {
  const { t } = useTranslation();
  const keyTest = useTestProviderKey();
  if (status === 'ok' && !failure) return null;

  return (
    <Banner
      tone={status === 'invalid' ? 'loss' : 'warning'}
      title={failure?.message}
      message={failure?.nextStep ?? t('modelChoice.key.untested')}
      actionLabel={t(
        keyTest.isPending ? 'modelChoice.key.testing' : 'aiKeys.test'
      )}
      onAction={() =>
        !keyTest.isPending && keyTest.mutate(id, { onError: showErrorToast })
      }
    />
  );
};
