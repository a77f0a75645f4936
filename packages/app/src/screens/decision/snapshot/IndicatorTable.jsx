import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListCard, Text, useHasLargeText } from '../../../components';
import { formatCompact, formatNumber } from '../../../format';
import { getIndicatorLabel } from '../../editor/form/indicators';

const formatIndicatorValue = value => {
  const magnitude = Math.abs(value);
  if (magnitude >= 1e6) return formatCompact(value);
  if (magnitude >= 1e4) return formatNumber(value, { maxDecimals: 0 });
  return formatNumber(value, { maxDecimals: magnitude >= 1 ? 2 : 6 });
};

/** Labels each line, as in "EMA 20" or "MACD 12/26/9 signal". */
const listLines = (indicators, t) =>
  indicators.flatMap(({ name, periods, lines }) =>
    lines.map(line => ({
      label: t(`decision.snapshot.lines.${line.name}`, {
        indicator: [getIndicatorLabel(name), periods.join('/')].join(' ').trim()
      }),
      values: line.values
    }))
  );

const TableRow = ({ label, previous, latest, tone }) => {
  const labelClass = useHasLargeText() ? 'w-full' : 'flex-[1.5]';
  return (
    <View
      accessible
      className="flex-row flex-wrap items-center gap-x-2 px-3.5 py-2"
    >
      <Text variant="small" tone={tone} className={labelClass}>
        {label}
      </Text>
      <Text variant="small" tone="secondary" className="flex-1 text-right">
        {previous}
      </Text>
      <Text
        variant="small"
        weight={tone ? 'normal' : 'semibold'}
        tone={tone}
        className="flex-1 text-right"
      >
        {latest}
      </Text>
    </View>
  );
};

/** Each indicator line at the two newest candles. */
export const IndicatorTable = ({ indicators }) => {
  const { t } = useTranslation();
  return (
    <ListCard>
      <TableRow
        tone="secondary"
        label={t('decision.snapshot.indicators')}
        previous={t('decision.snapshot.previous')}
        latest={t('decision.snapshot.latest')}
      />
      {listLines(indicators, t).map(({ label, values }, index) => (
        <TableRow
          key={index}
          label={label}
          previous={formatIndicatorValue(values[values.length - 2])}
          latest={formatIndicatorValue(values[values.length - 1])}
        />
      ))}
    </ListCard>
  );
};
