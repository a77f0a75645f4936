import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, Text, Touchable } from '../components';

export const TabBar = ({ tabs, activeName, onSelect }) => {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();

  return (
    <View
      role="tablist"
      className="flex-row border-t border-border bg-surface px-2"
      style={{ paddingBottom: bottom }}
    >
      {tabs.map(({ name, icon }) => {
        const isActive = name === activeName;
        const tone = isActive ? 'primary' : 'secondary';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={isActive}
            className="min-h-14 flex-1 items-center justify-center gap-0.5 py-1.5"
            onPress={() => onSelect(name)}
          >
            <Icon name={icon} size={22} tone={tone} />
            <Text
              variant="caption"
              weight={isActive ? 'semibold' : 'medium'}
              tone={tone}
              maxFontSizeMultiplier={1.3}
            >
              {t(`common.tabs.${name}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
};
