import { api } from '../api/client';
import { i18n } from '../i18n';
import { showToast } from '../store/toast';

const DOWNLOAD_TIMEOUT_MS = 300000;
const OBJECT_URL_LIFETIME_MS = 60000;
// Decoding removes the server's mark, and Excel needs it to read UTF-8.
const BYTE_ORDER_MARK = '\ufeff';

/** Downloads the API's `path`. A plain link could not send the session token. */
export const saveCsv = async (path, fileName) => {
  const text = await api.get(path, { timeout: DOWNLOAD_TIMEOUT_MS });
  const link = document.createElement('a');
  link.href = URL.createObjectURL(
    new window.Blob([BYTE_ORDER_MARK, text], { type: 'text/csv' })
  );
  link.download = fileName;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), OBJECT_URL_LIFETIME_MS);
  showToast(i18n.t('csvExport.downloaded'));
};

/** A download belongs to the user, and the app keeps no copy. */
export const deleteSavedCsvFiles = async () => {};
