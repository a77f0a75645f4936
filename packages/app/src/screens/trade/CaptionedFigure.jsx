import { View } from 'react-native';

import { Text, useHasLargeText } from '../../components';

/** A row's figure above its caption. With large text it belongs under the row's title, and they share a line. */
export const CaptionedFigure = ({ text, tone, caption }) => {
  const hasLargeText = useHasLargeText();
  return (
    <View
      className={
        hasLargeText
          ? 'flex-row flex-wrap items-baseline gap-x-2'
          : 'min-w-[68px] items-end'
      }
    >
      <Text weight="semibold" tone={tone}>
        {text}
      </Text>
      <Text variant="caption" tone="secondary">
        {caption}
      </Text>
    </View>
  );
};
