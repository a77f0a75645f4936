import { createContext, useContext, useState } from 'react';
import { Pressable, Text, View } from 'react-native';

// The real sheet is native on iOS and ignores presses during its animation on Android.
const ActionSheetContext = createContext(null);

export const useActionSheet = () => useContext(ActionSheetContext);

export const ActionSheetProvider = ({ children }) => {
  const [sheet, setSheet] = useState(null);
  const [api] = useState({
    showActionSheetWithOptions: (options, onSelect) =>
      setSheet({ ...options, onSelect })
  });
  const selectOption = index => {
    setSheet(null);
    sheet.onSelect(index);
  };

  return (
    <ActionSheetContext value={api}>
      {children}
      {sheet && (
        <View>
          <Text>{sheet.title}</Text>
          <Text>{sheet.message}</Text>
          {sheet.options.map((label, index) => (
            <Pressable
              key={label}
              role="menuitem"
              onPress={() => selectOption(index)}
            >
              <Text>{label}</Text>
            </Pressable>
          ))}
        </View>
      )}
    </ActionSheetContext>
  );
};
