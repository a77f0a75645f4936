import { useTranslation } from 'react-i18next';

import { useMe } from '../../api/account';
import { Banner } from '../../components';
import { useOpenRoute } from '../../navigation/actions';

export const RiskAcceptanceBanner = () => {
  const { t } = useTranslation();
  const openRoute = useOpenRoute();
  const { data: user } = useMe();

  if (user?.riskAcceptedAt !== null) return null;
  return (
    <Banner
      tone="warning"
      message={t('setup.risk.message')}
      actionLabel={t('setup.risk.action')}
      onAction={() => openRoute('Welcome')}
    />
  );
};
