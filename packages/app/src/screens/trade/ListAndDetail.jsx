import { View } from 'react-native';

import { BotList } from './BotList';

/**
 * The wide layout of both Trade and Bot detail. Without `children`, the detail, the list takes the
 * whole width. It stays mounted either way: mounting it again would repeat a failed request.
 */
export const ListAndDetail = ({ selectedBotId, children }) => (
  <View className="flex-1 flex-row bg-background">
    <View
      className={
        children
          ? 'w-1/3 min-w-[360px] max-w-[390px] border-r border-border'
          : 'flex-1'
      }
    >
      <BotList selectedBotId={selectedBotId} />
    </View>
    {children && <View className="flex-1">{children}</View>}
  </View>
);
