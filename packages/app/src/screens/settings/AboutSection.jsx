import Constants from 'expo-constants';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard, ListRow, SectionHeader, Sheet } from '../../components';
import { RiskWarning } from '../welcome/RiskWarning';

export const AboutSection = () => {
  const { t } = useTranslation();
  const [isWarningOpen, setIsWarningOpen] = useState(false);
  return (
    <>
      <SectionHeader title={t('settings.about.title')} />
      <ListCard>
        <ListRow
          icon="alert-triangle"
          title={t('settings.about.riskWarning')}
          onPress={() => setIsWarningOpen(true)}
        />
        <ListRow
          icon="info"
          title={t('settings.about.version')}
          value={Constants.expoConfig?.version}
        />
      </ListCard>
      <Sheet
        isOpen={isWarningOpen}
        title={t('settings.about.riskWarning')}
        onClose={() => setIsWarningOpen(false)}
      >
        <RiskWarning />
      </Sheet>
    </>
  );
};
