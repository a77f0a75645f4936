import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FIELDS_BY_TAB } from './form/fields';
import { Tabs } from '../../components';

export const EditorTabs = ({ tab, onChange }) => {
  const { t } = useTranslation();
  const { errors } = useFormState();
  const options = Object.entries(FIELDS_BY_TAB).map(([value, names]) => ({
    value,
    label: t(`editor.tabs.${value}`),
    hasError: names.some(name => errors[name])
  }));
  return <Tabs options={options} value={tab} onChange={onChange} />;
};
