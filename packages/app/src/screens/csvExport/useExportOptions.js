import moment from 'moment';
import { useTranslation } from 'react-i18next';

import { saveCsv } from '../../platform/saveCsv';
import { showErrorToast, showToast } from '../../store/toast';

const TABLE_NAMES = ['decisions', 'fills'];

export const createFileName = (botName, tableName, date = new Date()) => {
  // A bot's name can hold path separators and other characters that file systems refuse.
  const words = botName.match(/[\p{L}\p{N}]+/gu) ?? [];
  return `${[...words, tableName, moment(date).format('YYYY-MM-DD')].join('-')}.csv`;
};

/** The action menu's options that export `bot`. */
export const useExportOptions = bot => {
  const { t } = useTranslation();

  const exportTable = tableName => {
    showToast(t('csvExport.preparing'));
    saveCsv(
      `/bots/${bot.id}/${tableName}.csv`,
      createFileName(bot.name, tableName)
    ).catch(showErrorToast);
  };

  return TABLE_NAMES.map(tableName => ({
    label: t(`csvExport.${tableName}`),
    icon: 'download',
    onPress: () => exportTable(tableName)
  }));
};
