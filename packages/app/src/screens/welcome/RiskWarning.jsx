import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Icon, Text } from '../../components';

const RISK_ICONS = {
  loss: 'trending-down',
  model: 'cpu',
  history: 'rotate-ccw',
  advice: 'info'
};

export const RiskWarning = () => {
  const { t } = useTranslation();
  return (
    <Card className="gap-3.5">
      {Object.entries(RISK_ICONS).map(([risk, icon]) => (
        <View key={risk} className="flex-row gap-2.5">
          <View className="pt-0.5">
            <Icon name={icon} tone="warning" />
          </View>
          <View className="flex-1">
            <Text weight="semibold">{t(`welcome.risks.${risk}.title`)}</Text>
            <Text variant="small" tone="secondary">
              {t(`welcome.risks.${risk}.detail`)}
            </Text>
          </View>
        </View>
      ))}
    </Card>
  );
};
