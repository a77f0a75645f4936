import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TabButton } from './TabButton';
import { FixedArea } from '../components';

export const TabBar = ({ tabs, activeName, onSelect }) => {
  const { bottom } = useSafeAreaInsets();

  return (
    <FixedArea
      role="tablist"
      className="flex-row border-t border-border bg-surface px-2"
      style={{ paddingBottom: bottom }}
    >
      {tabs.map(tab => (
        <TabButton
          key={tab.name}
          tab={tab}
          isActive={tab.name === activeName}
          iconSize={22}
          textVariant="caption"
          className="min-h-14 flex-1 items-center justify-center gap-0.5 py-1.5"
          onSelect={onSelect}
        />
      ))}
    </FixedArea>
  );
};
