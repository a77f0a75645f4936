import { useTranslation } from 'react-i18next';

import { Card, SectionHeader, SegmentedControl } from '../../components';
import { usePreferences } from '../../store/preferences';

const THEMES = ['system', 'light', 'dark'];

export const AppearanceSection = () => {
  const { t } = useTranslation();
  const selectedTheme = usePreferences(state => state.theme);
  return (
    <>
      <SectionHeader title={t('settings.appearance.title')} />
      <Card className="p-2">
        <SegmentedControl
          label={t('settings.appearance.title')}
          options={THEMES.map(value => ({
            value,
            label: t(`settings.appearance.${value}`)
          }))}
          value={selectedTheme}
          onChange={theme => usePreferences.setState({ theme })}
        />
      </Card>
    </>
  );
};
