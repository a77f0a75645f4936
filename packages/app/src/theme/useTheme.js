import { Appearance } from 'react-native';
import { create } from 'zustand';

import tokens from './tokens.json';
import { usePreferences } from '../store/preferences';

const toScheme = colorScheme => (colorScheme === 'dark' ? 'dark' : 'light');

// One value for all components. In a browser, `useColorScheme` keeps a copy per component, and a
// copy that misses a change stays in the other theme.
const useSystemScheme = create(() => toScheme(Appearance.getColorScheme()));
Appearance.addChangeListener(({ colorScheme }) =>
  useSystemScheme.setState(toScheme(colorScheme), true)
);

/** The active palette, for SVG and for components that take no `className`. */
export const useTheme = () => {
  const preference = usePreferences(state => state.theme);
  const systemScheme = useSystemScheme();
  const scheme = preference === 'system' ? systemScheme : preference;
  return { preference, scheme, colors: tokens.palettes[scheme] };
};
