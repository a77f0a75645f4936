import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ComputerStatus } from './ComputerStatus';
import { TabButton } from './TabButton';
import { FixedArea, Logo, Text } from '../components';
import { useHostStatus } from '../platform/host/hostStore';
import { mergeClasses } from '../theme/classes';

/** Takes the place of the tab bar in the wide layout. */
export const Sidebar = ({ tabs, activeName, onSelect }) => {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const isComputerHost = useHostStatus(
    ({ kind, deviceId }) => kind === 'computer' && deviceId !== null
  );

  return (
    <FixedArea
      role="navigation"
      className="w-56 border-r border-border bg-surface px-3"
      style={{ paddingTop: top }}
    >
      <View className="flex-row items-center gap-2.5 px-3 pb-6 pt-7">
        <Logo size={30} />
        <Text variant="heading">{t('common.appName')}</Text>
      </View>
      <View role="tablist" aria-orientation="vertical" className="gap-1">
        {tabs.map(tab => (
          <TabButton
            key={tab.name}
            tab={tab}
            isActive={tab.name === activeName}
            className={mergeClasses(
              'min-h-11 flex-row items-center gap-2.5 rounded-control px-3',
              tab.name === activeName && 'bg-primary-tint'
            )}
            onSelect={onSelect}
          />
        ))}
      </View>
      {isComputerHost && <ComputerStatus onPress={() => onSelect('Devices')} />}
    </FixedArea>
  );
};
