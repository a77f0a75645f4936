import { render, screen } from '@testing-library/react-native';

import { FixedArea } from './FixedArea';
import { FullScreenModal } from './FullScreenModal';
import { Text } from './Text';

const getMaxFontScale = text =>
  screen.getByText(text).props.maxFontSizeMultiplier;

test('text in a fixed area grows to 130%', () => {
  render(
    <FixedArea>
      <Text>Save</Text>
    </FixedArea>
  );

  expect(getMaxFontScale('Save')).toBe(1.3);
});

test('text in a modal that a fixed area opens grows to 200%', () => {
  render(
    <FixedArea>
      <FullScreenModal>
        <Text>Runs on</Text>
      </FullScreenModal>
    </FixedArea>
  );

  expect(getMaxFontScale('Runs on')).toBe(2);
});
