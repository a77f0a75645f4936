import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import { Screen } from './Screen';
import { pressAndroidBack, testOnAndroid } from '../../testing/androidBack';
import { renderScreen } from '../../testing/renderScreen';
import { showToast } from '../store/toast';

const KEYBOARD_HEIGHT = 300;

const openKeyboard = () =>
  act(() =>
    DeviceEventEmitter.emit(
      Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow',
      { endCoordinates: { height: KEYBOARD_HEIGHT } }
    )
  );

test('a toast appears above the open keyboard', () => {
  renderScreen(() => null);
  openKeyboard();

  act(() => showToast('Not saved'));

  const { style } = screen.getByTestId('toast').props;
  expect(style.bottom).toBeGreaterThan(KEYBOARD_HEIGHT);
});

testOnAndroid('the back button calls the screen’s onBack', async () => {
  const onBack = jest.fn();
  renderScreen(() => <Screen title="Check your inbox" onBack={onBack} />);

  await pressAndroidBack();

  expect(onBack).toHaveBeenCalledTimes(1);
});
