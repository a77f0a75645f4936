import { fireEvent, screen } from '@testing-library/react-native';

import { createLimitsOptions } from './modelFixtures';
import { renderScreen } from './renderScreen';
import { EditorScreen } from '../src/screens/editor/EditorScreen';

/** Renders the editor on `tab` with `createLimitsOptions(options)`, and waits for `readyText`. */
export const renderEditorTab = async (tab, readyText, options) => {
  const { draft, ...harnessOptions } = createLimitsOptions({
    ...options,
    params: { tab }
  });
  const harness = renderScreen(EditorScreen, harnessOptions);
  await screen.findByText(readyText, {}, { timeout: 20000 });
  return { ...harness, draft };
};

export const pressRadio = async name =>
  fireEvent.press(await screen.findByRole('radio', { name }));

export const expectText = async text =>
  expect(await screen.findByText(text)).toBeOnTheScreen();
