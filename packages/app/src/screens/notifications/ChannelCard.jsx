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
      <Text role="heading" aria-level={2} weight="semibold" className="flex-1">
        {title}
      </Text>
      <Badge hasDot tone={tone} label={statusLabel} />
    </View>
    <Text variant="small" tone="secondary">
      {description}
    </Text>
    {children}
  </Card>
);
