import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { apiClient } from '../api/client';
import { i18n } from '../i18n';
import { useSession } from '../store/session';

const getExportDirectory = () => new Directory(Paths.cache, 'exports');

/** Streams the API's `path` to a file, then opens the share sheet. */
export const saveCsv = async (path, fileName) => {
  const directory = getExportDirectory();
  directory.create({ idempotent: true });
  const file = await File.downloadFileAsync(
    apiClient.getUri({ url: path }),
    new File(directory, fileName),
    {
      headers: { Authorization: `Bearer ${useSession.getState().token}` },
      idempotent: true
    }
  ).catch(cause => {
    throw new Error(i18n.t('csvExport.failed'), { cause });
  });
  await shareAsync(file.uri, {
    mimeType: 'text/csv',
    UTI: 'public.comma-separated-values-text',
    dialogTitle: fileName
  });
};

/** `saveCsv` keeps its file, because the receiving app can read it after the share sheet closes. */
export const deleteSavedCsvFiles = async () => {
  const directory = getExportDirectory();
  if (directory.exists) directory.delete();
};
