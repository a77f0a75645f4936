import { useColorScheme } from 'react-native';

import tokens from './tokens.json';
import { usePreferences } from '../store/preferences';

/** The active palette, for SVG and for components that take no `className`. */
export const useTheme = () => {
  const preference = usePreferences(state => state.theme);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = preference === 'system' ? systemScheme : preference;
  return { preference, scheme, colors: tokens.palettes[scheme] };
};
