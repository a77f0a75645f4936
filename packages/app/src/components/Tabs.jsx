import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Text } from './Text';
import { Touchable } from './Touchable';
import { mergeClasses } from '../theme/classes';

// Tabs that do not fit scroll to the selected one, and leave this much of those before it in view.
const SCROLL_MARGIN = 96;

/** Underlined tabs. `options` are `{value, label, hasError?}`. */
export const Tabs = ({ options, value, onChange, className }) => {
  const { t } = useTranslation();
  const scrollRef = useRef(null);
  const [offsets, setOffsets] = useState({});
  const selectedOffset = offsets[value] ?? 0;

  useEffect(() => {
    scrollRef.current.scrollTo({
      x: Math.max(selectedOffset - SCROLL_MARGIN, 0),
      animated: false
    });
  }, [selectedOffset]);

  const recordOffset = (tab, { x }) =>
    setOffsets(current => ({ ...current, [tab]: x }));

  return (
    <View className={className}>
      <View className="absolute inset-x-0 bottom-0 h-px bg-border" />
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="grow"
      >
        <View
          role="tablist"
          className="max-w-md grow flex-row justify-between gap-1"
        >
          {options.map(option => {
            const isSelected = option.value === value;
            return (
              <Touchable
                key={option.value}
                role="tab"
                aria-selected={isSelected}
                aria-label={
                  option.hasError
                    ? t('common.hasError', { label: option.label })
                    : option.label
                }
                className={mergeClasses(
                  'min-h-11 min-w-11 flex-row items-center justify-center gap-1 border-b-2 px-1',
                  isSelected ? 'border-primary' : 'border-transparent'
                )}
                onLayout={event =>
                  recordOffset(option.value, event.nativeEvent.layout)
                }
                onPress={() => onChange(option.value)}
              >
                <Text
                  weight={isSelected ? 'semibold' : 'medium'}
                  tone={isSelected ? 'primary' : 'secondary'}
                  className="text-[14px] leading-5"
                >
                  {option.label}
                </Text>
                {option.hasError && (
                  <View className="h-1.5 w-1.5 rounded-full bg-loss" />
                )}
              </Touchable>
            );
          })}
        </View>
      </ScrollView>
    </View>
  );
};
