import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getStringAsync } from 'expo-clipboard';

import {
  Button,
  EquityChart,
  Select,
  Sheet,
  Slider,
  SwitchRow,
  Text,
  TextField,
  useConfirm
} from '.';
import { chooseMenuOption, renderScreen } from '../../testing/renderScreen';

const renderElement = element => renderScreen(() => element);

test('a loading Button ignores presses', () => {
  const onPress = jest.fn();
  renderElement(<Button isLoading label="Save" onPress={onPress} />);

  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(onPress).not.toHaveBeenCalled();
});

test('Paste enters the clipboard text without surrounding whitespace', async () => {
  const onChangeText = jest.fn();
  getStringAsync.mockResolvedValueOnce(' 0xabc\n');
  renderElement(
    <TextField canPaste label="Address" onChangeText={onChangeText} />
  );

  fireEvent.press(screen.getByRole('button', { name: 'Paste' }));

  await waitFor(() => expect(onChangeText).toHaveBeenCalledWith('0xabc'));
});

test('a secure TextField reveals its text on request', () => {
  renderElement(<TextField isSecure label="Key" />);

  fireEvent.press(screen.getByRole('button', { name: 'Show Key' }));

  expect(screen.getByLabelText('Key')).toHaveProp('secureTextEntry', false);
});

test('Select reports the value of the chosen option', async () => {
  const onChange = jest.fn();
  renderElement(
    <Select
      label="Provider"
      options={[{ value: 'xai', label: 'xAI' }]}
      onChange={onChange}
    />
  );

  fireEvent.press(screen.getByRole('button', { name: 'Provider' }));
  await chooseMenuOption('xAI');

  expect(onChange).toHaveBeenCalledWith('xai');
});

test('SwitchRow reports the opposite value', () => {
  const onChange = jest.fn();
  renderElement(<SwitchRow title="News" value onChange={onChange} />);

  fireEvent.press(screen.getByRole('switch', { name: 'News' }));

  expect(onChange).toHaveBeenCalledWith(false);
});

test.each([
  { value: 5, expectedCalls: [[6]] },
  { value: 10, expectedCalls: [] }
])(
  'Slider increments from $value within its maximum',
  ({ value, expectedCalls }) => {
    const onChange = jest.fn();
    renderElement(
      <Slider
        label="Leverage"
        min={1}
        max={10}
        value={value}
        onChange={onChange}
      />
    );

    fireEvent(screen.getByLabelText('Leverage'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' }
    });

    expect(onChange.mock.calls).toEqual(expectedCalls);
  }
);

test('Sheet asks to close from its close button', async () => {
  const onClose = jest.fn();
  renderElement(
    <Sheet isOpen title="Filters" onClose={onClose}>
      <Text>Trades</Text>
    </Sheet>
  );

  fireEvent.press(await screen.findByRole('button', { name: 'Close' }));

  expect(onClose).toHaveBeenCalled();
});

test.each([
  { option: 'Delete bot', expected: true },
  { option: 'Cancel', expected: false }
])('confirm resolves to $expected on $option', async ({ option, expected }) => {
  const onResult = jest.fn();
  const DeleteButton = () => {
    const confirm = useConfirm();
    return (
      <Button
        label="Delete"
        onPress={() => confirm({ confirmLabel: 'Delete bot' }).then(onResult)}
      />
    );
  };
  renderScreen(DeleteButton);

  fireEvent.press(screen.getByRole('button', { name: 'Delete' }));
  await chooseMenuOption(option);

  await waitFor(() => expect(onResult).toHaveBeenCalledWith(expected));
});

test.each([0, 1, 2])(
  'EquityChart draws %i equal points without invalid coordinates',
  pointCount => {
    const points = Array.from({ length: pointCount }, (_, index) => ({
      at: index * 1000,
      value: 100
    }));
    renderElement(<EquityChart hasAxes label="Equity" points={points} />);

    fireEvent(screen.getByLabelText('Equity'), 'layout', {
      nativeEvent: { layout: { width: 300 } }
    });

    expect(
      screen.root.findAll(({ props }) =>
        [props.d, props.cx, props.cy].join().includes('NaN')
      )
    ).toEqual([]);
  }
);
