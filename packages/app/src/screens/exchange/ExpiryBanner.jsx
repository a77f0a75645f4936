import moment from 'moment';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components';
import { formatRelativeTime } from '../../format';

const WARNING_DAYS = 14;

/** Returns 'past', 'soon' or null. */
export const getExpiryState = (expiresAt, now) => {
  if (!expiresAt) return null;
  const remainingDays = moment(expiresAt).diff(now, 'days', true);
  if (remainingDays <= 0) return 'past';
  return remainingDays <= WARNING_DAYS ? 'soon' : null;
};

export const ExpiryBanner = ({ expiresAt, now, ...bannerProps }) => {
  const { t } = useTranslation();
  const state = getExpiryState(expiresAt, now);
  if (!state) return null;

  return (
    <Banner
      tone={state === 'past' ? 'loss' : 'warning'}
      icon="clock"
      title={t(`exchange.expiry.${state}Title`, {
        time: formatRelativeTime(expiresAt, now)
      })}
      message={t(`exchange.expiry.${state}`)}
      {...bannerProps}
    />
  );
};
