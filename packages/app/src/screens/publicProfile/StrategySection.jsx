import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SettingsSummary } from './SettingsSummary';
import {
  ListCard,
  ListRow,
  SectionHeader,
  Sheet,
  StatColumns,
  Text
} from '../../components';
import { useOpenRoute } from '../../navigation/actions';
import { describeValue } from '../editor/form/describeValue';

const KEY_SETTINGS = ['symbols', 'frequencyMin', 'maxLeverage', 'stopLossPct'];

export const StrategySection = ({ profile }) => {
  const { t } = useTranslation();
  const openRoute = useOpenRoute();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <SectionHeader title={t('publicProfile.strategy')} />
      <ListCard>
        <View className="gap-3 p-3.5">
          <Text numberOfLines={4}>{profile.prompt.replace(/\s+/g, ' ')}</Text>
          <StatColumns
            stats={KEY_SETTINGS.map(name => ({
              label: t(`editor.fields.${name}`),
              value: describeValue(name, profile)
            }))}
          />
        </View>
        <ListRow
          icon="file-text"
          title={t('publicProfile.settings')}
          onPress={() => setIsSheetOpen(true)}
        />
        <ListRow
          icon="clock"
          title={t('publicProfile.versions')}
          value={String(profile.version)}
          onPress={() => openRoute('PublicVersions', { botId: profile.id })}
        />
      </ListCard>
      <Sheet
        isTall
        isOpen={isSheetOpen}
        title={t('publicProfile.settings')}
        subtitle={profile.name}
        onClose={() => setIsSheetOpen(false)}
      >
        <SettingsSummary settings={profile} />
      </Sheet>
    </>
  );
};
