import { View } from 'react-native';

import { Icon, Text } from '../../components';
import { usePlacement } from '../hosts/usePlacement';

/** Where the bot runs now, or where Start would run it. */
export const HostLabel = ({ bot }) => {
  const { icon, label } = usePlacement(bot);
  return (
    <View className="max-w-full flex-row items-center gap-1.5">
      <Icon name={icon} size={13} tone="secondary" />
      <Text
        variant="caption"
        tone="secondary"
        numberOfLines={1}
        className="shrink"
      >
        {label}
      </Text>
    </View>
  );
};
