import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Chip, Divider, Tabs, useIsWide } from '../../../components';

const TABS = ['decisions', 'closedTrades'];
const FILTERS = ['all', 'trades', 'holds', 'trimmed', 'rejected', 'errors'];

/** The filters scroll on a phone, and wrap in the wide layout, where a mouse cannot scroll sideways. */
const FilterGroup = ({ children }) =>
  useIsWide() ? (
    <View
      role="radiogroup"
      className="flex-row flex-wrap gap-x-1.5 gap-y-2 pt-1"
    >
      {children}
    </View>
  ) : (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      className="-mb-1"
    >
      <View role="radiogroup" className="flex-row gap-1.5 py-1">
        {children}
      </View>
    </ScrollView>
  );

export const HistoryControls = memo(function HistoryControls({
  tab,
  onChangeTab,
  filter,
  onChangeFilter
}) {
  const { t } = useTranslation();
  return (
    <View className="gap-2">
      <View>
        <Divider className="absolute inset-x-0 bottom-0" />
        <Tabs
          options={TABS.map(value => ({
            value,
            label: t(`botDetail.history.${value}`)
          }))}
          value={tab}
          className="min-w-52 max-w-full self-start"
          onChange={onChangeTab}
        />
      </View>
      {tab === 'decisions' && (
        <FilterGroup>
          {FILTERS.map(value => (
            <Chip
              key={value}
              role="radio"
              label={t(`botDetail.history.filters.${value}`)}
              isSelected={value === filter}
              className="px-2.5"
              onPress={() => onChangeFilter(value)}
            />
          ))}
        </FilterGroup>
      )}
    </View>
  );
});
