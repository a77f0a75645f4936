import moment from 'moment';

import { i18n } from '../i18n';

// Times are ISO strings, Dates or epoch milliseconds, and are shown in the user's zone.

/** 09:39 */
export const formatTime = (time, { withSeconds = false } = {}) =>
  moment(time).format(withSeconds ? 'HH:mm:ss' : 'HH:mm');

/** Dec 30, with the year if it is not the current one */
export const formatDate = (time, now = Date.now()) =>
  moment(time).format(
    moment(time).isSame(now, 'year') ? 'MMM D' : 'MMM D, YYYY'
  );

/** Today 09:39, Yesterday 18:02 or Dec 30, 14:05 */
export const formatDateTime = (time, now = Date.now()) => {
  const values = { time: formatTime(time) };
  if (moment(time).isSame(now, 'day'))
    return i18n.t('common.time.today', values);
  if (moment(time).add(1, 'day').isSame(now, 'day'))
    return i18n.t('common.time.yesterday', values);
  return `${formatDate(time, now)}, ${values.time}`;
};

/** 09:39 today, otherwise Dec 30, 14:05. It follows the word "since". */
export const formatSince = (time, now = Date.now()) =>
  moment(time).isSame(now, 'day')
    ? formatTime(time)
    : `${formatDate(time, now)}, ${formatTime(time)}`;

/** 40 s, 2 min, 3 h or 2 days */
export const formatDuration = milliseconds => {
  const duration = moment.duration(milliseconds);
  const unit =
    ['days', 'hours', 'minutes'].find(name => duration.as(name) >= 1) ??
    'seconds';
  return i18n.t(`common.time.${unit}`, {
    count: Math.floor(duration.as(unit))
  });
};

/** just now, 2 min ago or in 3 h */
export const formatRelativeTime = (time, now = Date.now()) => {
  const elapsedMs = moment(now).diff(time);
  if (Math.abs(elapsedMs) < 10000) return i18n.t('common.time.justNow');
  return i18n.t(elapsedMs > 0 ? 'common.time.ago' : 'common.time.in', {
    duration: formatDuration(Math.abs(elapsedMs))
  });
};

/** 2:41 or 3:02:41 */
export const formatCountdown = milliseconds => {
  const duration = moment.duration(
    Math.max(Math.ceil(milliseconds / 1000), 0),
    'seconds'
  );
  const clock = moment.utc(duration.asMilliseconds());
  const hours = Math.floor(duration.asHours());
  return hours > 0 ? `${hours}:${clock.format('mm:ss')}` : clock.format('m:ss');
};
