import { View } from 'react-native';

import { BotList } from './BotList';
import { BotDetail } from '../botDetail/BotDetail';

/** The wide layout of both Trade and Bot detail. Without `botId`, the detail is a skeleton. */
export const ListAndDetail = ({ botId }) => (
  <View className="flex-1 flex-row bg-background">
    <View className="w-1/3 min-w-[360px] max-w-[390px] border-r border-border">
      <BotList selectedBotId={botId} />
    </View>
    <View className="flex-1">
      <BotDetail key={botId} botId={botId} />
    </View>
  </View>
);
