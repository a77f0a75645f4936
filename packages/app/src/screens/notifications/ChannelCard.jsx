import { View } from 'react-native';

import { Badge, Card, IconCircle, Text } from '../../components';

/** A delivery channel with its state. `children` follow the description. */
export const ChannelCard = ({
  icon,
  title,
  statusLabel,
  tone,
  description,
  children
}) => (
  <Card className="gap-3">
    <View className="flex-row items-center gap-2.5">
      <IconCircle icon={icon} size={36} />
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2">
        <Text
          role="heading"
          aria-level={2}
          weight="semibold"
          className="shrink"
        >
          {title}
        </Text>
        <Badge hasDot tone={tone} label={statusLabel} />
      </View>
    </View>
    <Text variant="small" tone="secondary">
      {description}
    </Text>
    {children}
  </Card>
);
