import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChoiceChips } from './ChoiceChips';
import { IndicatorPeriods } from './IndicatorPeriods';
import { MarketsField } from './MarketsField';
import { ListCard, SwitchRow } from '../../../components';
import { CONTEXT_SWITCHES, TIMEFRAMES } from '../form/fields';
import { INDICATOR_NAMES } from '../form/indicators';

const ContextSwitch = ({ name }) => {
  const { t } = useTranslation();
  const { field } = useController({ name });
  return (
    <SwitchRow
      title={t(`editor.fields.${name}`)}
      subtitle={t(`editor.context.${name}`)}
      value={field.value}
      onChange={field.onChange}
    />
  );
};

export const ContextTab = () => {
  const { t } = useTranslation();
  return (
    <>
      <MarketsField />
      <ChoiceChips
        name="timeframes"
        choices={TIMEFRAMES}
        chipClassName="min-w-10 max-w-24 grow px-1"
      />
      <ChoiceChips
        name="indicators"
        choices={INDICATOR_NAMES}
        chipClassName="px-2"
        getLabel={name =>
          t([`editor.shortIndicators.${name}`, `editor.indicators.${name}`])
        }
      />
      <IndicatorPeriods />
      <ListCard>
        {CONTEXT_SWITCHES.map(name => (
          <ContextSwitch key={name} name={name} />
        ))}
      </ListCard>
    </>
  );
};
