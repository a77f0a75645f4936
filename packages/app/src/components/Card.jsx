import { View } from 'react-native';

import { Touchable } from './Touchable';
import { mergeClasses } from '../theme/classes';

/** With `onPress` the whole card is one button, so it must contain no other control. */
export const Card = ({ className, ...props }) => {
  const Container = props.onPress ? Touchable : View;
  return (
    <Container
      className={mergeClasses(
        'rounded-card border border-border bg-surface p-3.5',
        className
      )}
      {...props}
    />
  );
};
