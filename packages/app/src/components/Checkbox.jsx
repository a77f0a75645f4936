import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export const Checkbox = ({ label, value, onChange, ...props }) => (
  <Touchable
    role="checkbox"
    aria-checked={value}
    className="min-h-11 flex-row items-center gap-2.5 rounded-control"
    onPress={() => onChange(!value)}
    {...props}
  >
    <Icon
      name={value ? 'check-square' : 'square'}
      size={24}
      tone={value ? 'primary' : 'secondary'}
    />
    <Text weight="medium" className="flex-1">
      {label}
    </Text>
  </Touchable>
);
