import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import { PUBLIC_SETTINGS_BY_TAB } from './settingNames';
import { Card, ListCard, SectionHeader, Text } from '../../components';
import { ValueRow } from '../decision/ValueRow';
import { describeValue } from '../editor/form/describeValue';

/** The whole prompt and every public setting, as the children of a Screen or a Sheet. */
export const SettingsSummary = ({ settings }) => {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t('editor.fields.prompt')} />
      <Card>
        <Text selectable>{settings.prompt}</Text>
      </Card>
      {Object.entries(PUBLIC_SETTINGS_BY_TAB).map(([tab, names]) => (
        <Fragment key={tab}>
          <SectionHeader title={t(`editor.tabs.${tab}`)} />
          <ListCard>
            {names.map(name => (
              <ValueRow
                key={name}
                label={t(`editor.fields.${name}`)}
                value={describeValue(name, settings)}
              />
            ))}
          </ListCard>
        </Fragment>
      ))}
    </>
  );
};
