import { setBackgroundColorAsync } from 'expo-system-ui';
import { colorScheme } from 'nativewind';

export const applyTheme = ({ preference, colors }) => {
  colorScheme.set(preference);
  setBackgroundColorAsync(colors.background);
};
