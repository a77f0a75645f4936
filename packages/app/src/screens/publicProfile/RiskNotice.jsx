import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Sheet } from '../../components';
import { RiskWarning } from '../welcome/RiskWarning';

export const RiskNotice = () => {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Banner
        tone="warning"
        message={t('publicProfile.risk.notice')}
        actionLabel={t('publicProfile.risk.action')}
        onAction={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        title={t('publicProfile.risk.title')}
        onClose={() => setIsOpen(false)}
      >
        <RiskWarning />
      </Sheet>
    </>
  );
};
