import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';

import {
  Button,
  Card,
  IconCircle,
  Text,
  useHasLargeText
} from '../../components';
import { showErrorToast } from '../../store/toast';

export const KeyGuide = ({ provider: { site, keysPath } }) => {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  return (
    <Card className="flex-row gap-2.5 pb-1">
      {!hasLargeText && <IconCircle icon="key" />}
      <View className="flex-1 gap-1">
        <Text weight="semibold">{t('aiKeys.form.guideTitle')}</Text>
        <Text variant="small" tone="secondary">
          {t('aiKeys.form.guide', { site })}
        </Text>
        <Text variant="small" tone="secondary">
          {t('aiKeys.form.guideLimit')}
        </Text>
        <Button
          role="link"
          variant="link"
          size="small"
          label={t('aiKeys.form.openSite', { site })}
          trailingIcon={hasLargeText ? undefined : 'external-link'}
          className="min-h-11 self-start"
          onPress={() =>
            Linking.openURL(`https://${site}${keysPath}`).catch(showErrorToast)
          }
        />
      </View>
    </Card>
  );
};
