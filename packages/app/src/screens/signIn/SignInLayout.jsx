import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconCircle, Screen, Text, useIsWide } from '../../components';

/** `action` is the main button: at the bottom on a phone, under the form in the wide layout. */
export const SignInLayout = ({
  icon,
  heading,
  message,
  action,
  otherActions,
  onBack,
  children
}) => {
  const { t } = useTranslation();
  const isWide = useIsWide();

  return (
    <Screen
      title={t('signIn.title')}
      maxWidth={460}
      onBack={onBack}
      footer={!isWide && action}
    >
      <View className="mb-2 mt-3 gap-2">
        <IconCircle icon={icon} size={56} />
        <Text role="heading" aria-level={2} variant="title" className="mt-2">
          {heading}
        </Text>
        <Text tone="secondary">{message}</Text>
      </View>
      {children}
      {isWide && <View className="flex-row">{action}</View>}
      {otherActions}
    </Screen>
  );
};
