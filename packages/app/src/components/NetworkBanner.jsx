import { useTranslation } from 'react-i18next';

import { Banner } from './Banner';
import { useIsOffline } from '../store/network';

export const NetworkBanner = ({ className }) => {
  const { t } = useTranslation();
  return (
    useIsOffline() && (
      <Banner
        tone="warning"
        icon="wifi-off"
        message={t('common.network.waiting')}
        className={className}
      />
    )
  );
};
