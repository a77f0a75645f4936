import { View } from 'react-native';

import { ListRow } from './ListRow';
import { Touchable } from './Touchable';
import { playSelectionHaptic } from '../platform/haptics';
import { mergeClasses } from '../theme/classes';

const SwitchTrack = ({ value }) => (
  <View
    className={mergeClasses(
      'h-[26px] w-11 justify-center rounded-full px-[3px]',
      value ? 'items-end bg-primary' : 'items-start bg-border'
    )}
  >
    <View className="h-5 w-5 rounded-full bg-white" />
  </View>
);

const getSwitchProps = (value, onChange) => ({
  role: 'switch',
  'aria-checked': value,
  onPress: () => {
    playSelectionHaptic();
    onChange(!value);
  }
});

/** `label` is what a screen reader announces. */
export const Switch = ({ label, value, onChange, ...props }) => (
  <Touchable
    aria-label={label}
    className="h-11 justify-center rounded-control"
    {...getSwitchProps(value, onChange)}
    {...props}
  >
    <SwitchTrack value={value} />
  </Touchable>
);

/** A ListRow that toggles as a whole. */
export const SwitchRow = ({ value, onChange, ...props }) => (
  <ListRow
    aria-label={props.title}
    titleWeight="normal"
    hasChevron={false}
    right={<SwitchTrack value={value} />}
    {...getSwitchProps(value, onChange)}
    {...props}
  />
);
