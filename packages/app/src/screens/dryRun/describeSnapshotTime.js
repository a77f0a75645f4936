import moment from 'moment';

import { formatDateTime, formatTime } from '../../format';
import { i18n } from '../../i18n';

/** "market as of 09:41:07", with the date for another day. Null before there is a snapshot. */
export const describeSnapshotTime = decision => {
  if (!decision) return null;
  const { takenAt } = decision.contextSnapshot;
  return i18n.t('dryRun.marketAsOf', {
    time: moment().isSame(takenAt, 'day')
      ? formatTime(takenAt, { withSeconds: true })
      : formatDateTime(takenAt)
  });
};
