import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, ListCard, ListRow } from '../../components';

const CHECK_NAMES = ['accountMode', 'collateral', 'authorization'];

const RESULT_ICONS = {
  passed: { name: 'check-circle', tone: 'gain' },
  failed: { name: 'x-circle', tone: 'loss' },
  pending: { name: 'minus-circle', tone: 'secondary' }
};

const getResult = check => {
  if (!check) return 'pending';
  return check.passed ? 'passed' : 'failed';
};

const CheckRow = ({ name, check }) => {
  const { t } = useTranslation();
  const result = getResult(check);
  const title = check?.title ?? t(`exchange.checks.${name}.title`);
  const detail = check?.detail ?? t(`exchange.checks.${name}.detail`);

  return (
    <ListRow
      accessible
      aria-label={`${t(`exchange.checks.${result}`)}: ${title}. ${detail}`}
      title={title}
      subtitle={detail}
      className="items-start"
      left={
        <View className="pt-px">
          <Icon size={20} {...RESULT_ICONS[result]} />
        </View>
      }
    />
  );
};

/** Without `checks`, it shows what Verify will check. */
export const CheckList = ({ checks = [] }) => (
  <ListCard aria-live="polite">
    {CHECK_NAMES.map(name => (
      <CheckRow
        key={name}
        name={name}
        check={checks.find(check => check.name === name)}
      />
    ))}
  </ListCard>
);
