import { View } from 'react-native';

import { Text } from '../../components';

/** A row for a ListCard. A value that does not fit beside its label moves below it. */
export const ValueRow = ({ label, value }) => (
  <View
    accessible
    className="flex-row flex-wrap justify-between gap-x-3 px-3.5 py-2.5"
  >
    <Text variant="small" tone="secondary" className="max-w-full">
      {label}
    </Text>
    <Text variant="small" weight="medium" className="max-w-full">
      {value}
    </Text>
  </View>
);
