import { useTranslation } from 'react-i18next';

import { Icon, Text, Touchable } from '../components';

/** A tab of the tab bar or the sidebar. */
export const TabButton = ({
  tab,
  isActive,
  iconSize,
  textVariant,
  className,
  onSelect
}) => {
  const { t } = useTranslation();
  const tone = isActive ? 'primary' : 'secondary';
  return (
    <Touchable
      role="tab"
      aria-selected={isActive}
      className={className}
      onPress={() => onSelect(tab.name)}
    >
      <Icon name={tab.icon} size={iconSize} tone={tone} />
      <Text
        variant={textVariant}
        weight={isActive ? 'semibold' : 'medium'}
        tone={tone}
      >
        {t(`common.tabs.${tab.name}`)}
      </Text>
    </Touchable>
  );
};
