import { View } from 'react-native';

import { Icon } from './Icon';
import { mergeClasses, TINT_CLASSES } from '../theme/classes';

export const IconCircle = ({ icon, tone = 'primary', size = 32 }) => (
  <View
    className={mergeClasses(
      'items-center justify-center rounded-full',
      TINT_CLASSES[tone]
    )}
    style={{ width: size, height: size }}
  >
    <Icon
      name={icon}
      tone={tone}
      size={Math.round(size * (size > 48 ? 0.42 : 0.5))}
    />
  </View>
);
