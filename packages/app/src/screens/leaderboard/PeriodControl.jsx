import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '../../components';

const RANKING_PERIODS = ['7d', '30d', 'all'];

export const PeriodControl = ({ periods = RANKING_PERIODS, ...props }) => {
  const { t } = useTranslation();
  return (
    <SegmentedControl
      label={t('leaderboard.period')}
      options={periods.map(value => ({
        value,
        label: t(`leaderboard.periods.${value}`)
      }))}
      {...props}
    />
  );
};
