import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Text } from '../../components';

/** Where the bot runs. Other props go to the Text. */
export const HostLabel = ({
  bot,
  iconSize = 13,
  tone = 'secondary',
  ...textProps
}) => {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-1.5">
      <Icon name="server" size={iconSize} tone={tone} />
      <Text variant="caption" tone={tone} {...textProps}>
        {t(`trade.hosts.${bot.hostType}`)}
      </Text>
    </View>
  );
};
