import { DefaultTheme } from '@react-navigation/native';

import { useTheme } from '../theme/useTheme';

export const useNavigationTheme = () => {
  const { scheme, colors } = useTheme();
  return {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.foreground,
      border: colors.border,
      notification: colors.loss
    }
  };
};
