import { useTranslation } from 'react-i18next';

import { Banner, IconButton, Screen, useActionMenu } from '../../../components';
import { formatDate } from '../../../format';
import { useBotHistory } from '../../botDetail/history/useBotHistory';
import { useExportOptions } from '../../csvExport/useExportOptions';

export const DeletedBotHistory = ({ bot, ...screenProps }) => {
  const { t } = useTranslation();
  const showMenu = useActionMenu();
  const exportOptions = useExportOptions(bot);
  const history = useBotHistory({ botId: bot.id });
  return (
    <Screen
      {...screenProps}
      title={bot.name}
      subtitle={t('deletion.deletedBots.detailTitle')}
      right={
        <IconButton
          icon="download"
          label={t('deletion.deletedBots.export')}
          onPress={() => showMenu({ title: bot.name, options: exportOptions })}
        />
      }
      list={history.list}
    >
      <Banner
        icon="clock"
        message={t('deletion.deletedBots.notice', {
          date: formatDate(bot.purgeAt)
        })}
      />
      {history.controls}
    </Screen>
  );
};
