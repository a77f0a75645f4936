import { View } from 'react-native';

import { mergeClasses } from '../theme/classes';

export const Divider = ({ className }) => (
  <View className={mergeClasses('h-px bg-border', className)} />
);
