import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { useDiscardGuard } from './useDiscardGuard';
import { chooseMenuOption, renderScreen } from '../../testing/renderScreen';
import { Button } from '../components';

const Stack = createNativeStackNavigator();

const ListScreen = ({ navigation }) => (
  <Button label="Open" onPress={() => navigation.navigate('Form')} />
);

const DirtyFormScreen = ({ navigation }) => {
  const leaveScreen = useDiscardGuard(true, 'List');
  return (
    <>
      <Button label="Back" onPress={() => navigation.goBack()} />
      <Button label="Save" onPress={leaveScreen} />
    </>
  );
};

const Navigator = () => (
  <Stack.Navigator screenOptions={{ headerShown: false }}>
    <Stack.Screen name="List" component={ListScreen} />
    <Stack.Screen name="Form" component={DirtyFormScreen} />
  </Stack.Navigator>
);

const pressInForm = label => {
  renderScreen(Navigator);
  fireEvent.press(screen.getByText('Open'));
  fireEvent.press(screen.getByText(label));
};

test('going back from a dirty form stays there on Cancel', async () => {
  pressInForm('Back');

  await chooseMenuOption('Cancel');

  expect(screen.getByText('Save')).toBeOnTheScreen();
});

test('going back from a dirty form leaves on Discard', async () => {
  pressInForm('Back');

  await chooseMenuOption('Discard');

  await waitFor(() => expect(screen.queryByText('Save')).toBeNull());
});

test('leaveScreen goes back without asking', async () => {
  pressInForm('Save');

  await waitFor(() => expect(screen.queryByText('Save')).toBeNull());
});
