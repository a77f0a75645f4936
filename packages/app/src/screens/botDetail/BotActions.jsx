import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useBotMenu } from './useBotMenu';
import { Button, IconButton, useActionMenu } from '../../components';
import { HostSelector } from '../hosts/HostSelector';
import { BotStateBadge } from '../trade/BotStateBadge';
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
      {!hasButtons && <BotStateBadge isShort bot={bot} />}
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

export const BotActionBar = controlProps => (
  <>
    <View className="flex-1">
      <HostSelector bot={controlProps.bot} className="gap-1 px-1.5" />
    </View>
    <View className="flex-1">
      <StartStopButton {...controlProps} />
    </View>
  </>
);
