import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '../../components';

const PERIODS = ['7d', '30d', 'all'];

export const PeriodControl = props => {
  const { t } = useTranslation();
  return (
    <SegmentedControl
      label={t('leaderboard.period')}
      options={PERIODS.map(value => ({
        value,
        label: t(`leaderboard.periods.${value}`)
      }))}
      {...props}
    />
  );
};
