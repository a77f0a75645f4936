import Feather from '@expo/vector-icons/Feather';

import { useTheme } from '../theme/useTheme';

/** A decorative Feather icon. `tone` is a palette name. */
export const Icon = ({ name, size = 18, tone = 'foreground' }) => {
  const { colors } = useTheme();
  return <Feather aria-hidden name={name} size={size} color={colors[tone]} />;
};
