import { View } from 'react-native';

import { Text } from './Text';
import { mergeClasses } from '../theme/classes';

export const SectionHeader = ({ title, hint, right, className }) => (
  <View
    className={mergeClasses(
      'mt-1 flex-row flex-wrap items-center justify-between gap-x-3',
      className
    )}
  >
    <Text role="heading" aria-level={2} weight="semibold" className="shrink">
      {title}
    </Text>
    {Boolean(hint) && (
      <Text variant="caption" tone="secondary" className="shrink">
        {hint}
      </Text>
    )}
    {right}
  </View>
);
