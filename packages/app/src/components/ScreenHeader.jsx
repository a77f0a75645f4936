import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform, View } from 'react-native';

import { IconButton } from './IconButton';
import { Text } from './Text';
import { useGoBack } from './useGoBack';

/** Makes Android's back button call `onBack`, if given, as the header's own button does. */
const useAndroidBack = onBack =>
  useFocusEffect(
    useCallback(() => {
      if (!onBack || Platform.OS !== 'android') return;
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        () => {
          onBack();
          return true;
        }
      );
      return () => subscription.remove();
    }, [onBack])
  );

export const ScreenHeader = ({
  title,
  subtitle,
  isLarge,
  hasBack = !isLarge,
  onBack,
  left,
  right
}) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const goBack = useGoBack();

  useAndroidBack(onBack);

  // The browser's tab and the desktop window show it.
  useEffect(() => navigation.setOptions({ title }), [navigation, title]);

  return (
    <View className="min-h-14 flex-row items-center gap-2 py-1.5">
      {hasBack && (
        <IconButton
          icon="chevron-left"
          label={t('common.back')}
          iconSize={26}
          className="-ml-2.5 -mr-1.5"
          onPress={onBack ?? goBack}
        />
      )}
      {left}
      <View className="flex-1">
        {Boolean(title) && (
          <Text
            role="heading"
            aria-level={1}
            variant={isLarge ? 'title' : 'heading'}
            numberOfLines={1}
            allowFontScaling={!isLarge}
          >
            {title}
          </Text>
        )}
        {Boolean(subtitle) && (
          <Text variant="caption" tone="secondary" numberOfLines={1}>
            {subtitle}
          </Text>
        )}
      </View>
      {Boolean(right) && (
        <View className="flex-row items-center gap-2">{right}</View>
      )}
    </View>
  );
};
