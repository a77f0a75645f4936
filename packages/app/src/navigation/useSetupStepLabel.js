import { useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

/** Returns "Step 1 of 3" if the setup checklist opened this screen, and otherwise undefined. */
export const useSetupStepLabel = () => {
  const { t } = useTranslation();
  const step = Number(useRoute().params?.step);
  return step ? t('setup.step', { step }) : undefined;
};
