import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useBotMenu } from './useBotMenu';
import { Button, IconButton, Text, useActionMenu } from '../../components';
import { BotStateBadge } from '../trade/BotStateBadge';
import { HostLabel } from '../trade/HostLabel';
import { StartStopButton } from '../trade/controls/StartStopButton';

/** With `hasButtons`, the main actions stand in the header in place of the bottom bar. */
export const BotHeaderActions = ({ hasButtons, ...controlProps }) => {
  const { t } = useTranslation();
  const showMenu = useActionMenu();
  const { bot } = controlProps;
  const menu = useBotMenu(bot);

  return (
    <>
      {hasButtons && (
        <>
          <Button variant="secondary" size="medium" {...menu.dryRun} />
          <Button variant="secondary" size="medium" {...menu.edit} />
          <StartStopButton size="medium" {...controlProps} />
        </>
      )}
      {!hasButtons && <BotStateBadge isShort state={bot.state} />}
      <IconButton
        icon="more-horizontal"
        label={t('botDetail.menu.label')}
        className="-ml-1 -mr-2.5"
        onPress={() =>
          showMenu({ title: bot.name, options: Object.values(menu) })
        }
      />
    </>
  );
};

export const BotActionBar = controlProps => {
  const { t } = useTranslation();
  return (
    <>
      <View accessible className="flex-1 justify-center">
        <Text variant="caption" tone="secondary">
          {t('botDetail.runsOn')}
        </Text>
        <HostLabel
          bot={controlProps.bot}
          variant="body"
          weight="semibold"
          tone="foreground"
          iconSize={16}
        />
      </View>
      <View className="flex-1">
        <StartStopButton {...controlProps} />
      </View>
    </>
  );
};
