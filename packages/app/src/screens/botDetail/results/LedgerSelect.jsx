import { useTranslation } from 'react-i18next';

import { useBotLedgers } from '../../../api/results';
import { Select } from '../../../components';
import { formatDate } from '../../../format';

/** Chooses among the exchange accounts that the bot has traded on; null is the current one. */
export const LedgerSelect = ({ botId, value, onChange }) => {
  const { t } = useTranslation();
  const { data } = useBotLedgers(botId);
  const earlierLedgers = data?.items.filter(({ closedAt }) => closedAt) ?? [];
  if (earlierLedgers.length === 0) return null;

  const options = [
    { value: null, label: t('botDetail.ledgers.current') },
    ...earlierLedgers.map(({ id, address, startedAt, closedAt }) => ({
      value: id,
      label: t('botDetail.ledgers.earlier', {
        from: formatDate(startedAt),
        to: formatDate(closedAt)
      }),
      detail: `…${address.slice(-4)}`
    }))
  ];
  return (
    <Select
      isCompact
      label={t('botDetail.ledgers.label')}
      options={options}
      value={value}
      onChange={onChange}
    />
  );
};
