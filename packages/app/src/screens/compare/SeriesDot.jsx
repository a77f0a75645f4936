import { View } from 'react-native';

import { useTheme } from '../../theme/useTheme';

export const SeriesDot = ({ tone }) => {
  const { colors } = useTheme();
  return (
    <View
      className="h-2.5 w-2.5 rounded-full"
      style={{ backgroundColor: colors[tone] }}
    />
  );
};
