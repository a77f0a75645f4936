import { NUMBER_FIELDS } from './fields';
import { getFieldUnit, parseNumberField } from './formValues';
import { getIndicatorLabel } from './indicators';
import { formatDuration, formatNumber } from '../../../format';
import { i18n } from '../../../i18n';

const translate = (key, values) => i18n.t(`editor.values.${key}`, values);

const describeNumber = (name, values) => {
  const { value } = parseNumberField(name, values);
  if (value === undefined) return values[name];
  return translate(`units.${getFieldUnit(name, values) ?? 'count'}`, {
    value: formatNumber(value, { maxDecimals: 6 })
  });
};

const DESCRIBERS = {
  indicators: names => names.map(getIndicatorLabel).join(', '),
  indicatorPeriods: periodsByName =>
    Object.entries(periodsByName)
      .map(
        ([name, periods]) => `${getIndicatorLabel(name)} ${periods.join('/')}`
      )
      .join(', ') || translate('defaultPeriods'),
  frequencyMin: minutes => formatDuration(minutes * 60000),
  sizingMode: mode => translate(mode),
  allowedOrderTypes: types => types.map(type => translate(type)).join(', '),
  providerKeyId: (id, providerKeys) => {
    const providerKey = providerKeys.find(item => item.id === id);
    return providerKey
      ? translate('providerKey', providerKey)
      : id && translate('removedKey');
  },
  isPublic: isPublic => translate(isPublic ? 'public' : 'private')
};

const describePlainValue = value => {
  if (typeof value === 'boolean') return translate(value ? 'on' : 'off');
  return Array.isArray(value) ? value.join(', ') : value;
};

/** The field `name` of form values or settings, as text for the user. */
export const describeValue = (name, values, providerKeys = []) =>
  (name in NUMBER_FIELDS
    ? describeNumber(name, values)
    : (DESCRIBERS[name] ?? describePlainValue)(values[name], providerKeys)) ||
  translate('none');
