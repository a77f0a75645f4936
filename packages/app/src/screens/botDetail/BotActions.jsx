import { useTranslation } from 'react-i18next';

import { useBotMenu } from './useBotMenu';
import {
  Button,
  IconButton,
  useActionMenu,
  useHasLargeText
} from '../../components';
import { HostSelector } from '../hosts/HostSelector';
import { BotStateBadge } from '../trade/BotStateBadge';
import { StartStopButton } from '../trade/controls/StartStopButton';

/** With `hasButtons`, the main actions stand in the header in place of the bottom bar. */
export const BotHeaderActions = ({ hasButtons, ...controlProps }) => {
  const { t } = useTranslation();
  const showMenu = useActionMenu();
  const { bot } = controlProps;
  // With large text, the name and the countdown need the badge's room.
  const hasBadge = !useHasLargeText() && !hasButtons;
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
      {hasBadge && <BotStateBadge isShort bot={bot} />}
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
    <HostSelector
      bot={controlProps.bot}
      className="min-w-[48%] shrink px-2.5"
    />
    <StartStopButton className="min-w-[36%] grow" {...controlProps} />
  </>
);
