import { View } from 'react-native';

import { Text } from '../Text';
import { useLayoutWidth } from '../useLayoutWidth';

export const ChartTooltip = ({ x, chartWidth, text }) => {
  const [width, onLayout] = useLayoutWidth();
  const left = Math.max(Math.min(x - width / 2, chartWidth - width), 0);

  return (
    <View
      className="absolute top-0 rounded-md bg-foreground px-2.5 py-1"
      style={{
        left,
        maxWidth: chartWidth,
        opacity: width ? 1 : 0,
        pointerEvents: 'none'
      }}
      onLayout={onLayout}
    >
      <Text variant="caption" weight="semibold" tone="surface">
        {text}
      </Text>
    </View>
  );
};
