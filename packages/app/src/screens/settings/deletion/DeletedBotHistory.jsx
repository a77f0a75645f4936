import { useTranslation } from 'react-i18next';

import { Banner, IconButton, useActionMenu } from '../../../components';
import { formatDate } from '../../../format';
import { OwnerHistoryScreen } from '../../botDetail/history/OwnerHistoryScreen';
import { useExportOptions } from '../../csvExport/useExportOptions';

export const DeletedBotHistory = ({ bot, ...screenProps }) => {
  const { t } = useTranslation();
  const showMenu = useActionMenu();
  const exportOptions = useExportOptions(bot);
  return (
    <OwnerHistoryScreen
      botId={bot.id}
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
    >
      <Banner
        icon="clock"
        message={t('deletion.deletedBots.notice', {
          date: formatDate(bot.purgeAt)
        })}
      />
    </OwnerHistoryScreen>
  );
};
