import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Avatar,
  IconCircle,
  ListCard,
  ListRow,
  Text,
  useHasLargeText
} from '../../components';
import { useOpenRoute } from '../../navigation/actions';
import { BotStateBadge } from '../trade/BotStateBadge';

/** A device or the server, with the bots that it runs now. `children` are further rows. */
export const HostCard = ({
  icon,
  iconTone = 'primary',
  name,
  details,
  badge,
  right,
  bots,
  children
}) => {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const openRoute = useOpenRoute();
  return (
    <ListCard>
      <ListRow
        left={
          !hasLargeText && <IconCircle icon={icon} tone={iconTone} size={40} />
        }
        title={name}
        subtitle={details}
        badge={badge}
        right={right}
      />
      {bots.map(bot => (
        <ListRow
          key={bot.id}
          left={
            <View className="w-10 items-center">
              <Avatar name={bot.name} size={28} />
            </View>
          }
          title={bot.name}
          badge={<BotStateBadge bot={bot} />}
          className="py-2.5"
          onPress={() => openRoute('BotDetail', { botId: bot.id })}
        />
      ))}
      {bots.length === 0 && (
        <Text variant="small" tone="secondary" className="px-3.5 py-3">
          {t('devices.noBots')}
        </Text>
      )}
      {children}
    </ListCard>
  );
};
