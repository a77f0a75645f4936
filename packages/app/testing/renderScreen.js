import {
  configure,
  fireEventAsync,
  render,
  screen
} from '@testing-library/react-native';

import { createHarness } from './harness';

export { errorReply, networkErrorReply, pendingReply } from './mockApi';

// A screen's first render can exceed the default 1 s of `findBy` on a busy machine.
configure({ asyncUtilTimeout: 10_000 });

/**
 * Renders a screen for Jest; `createHarness` lists the options. Returns `api` (the mock adapter,
 * with `history`), `queryClient` and `navigations` (each `{name, params}` that the screen opened).
 */
export const renderScreen = (Component, options) => {
  const { element, ...harness } = createHarness(Component, options);
  render(element);
  return harness;
};

/** Presses an option of the open confirmation or menu. */
export const chooseMenuOption = async name =>
  fireEventAsync.press(await screen.findByRole('menuitem', { name }));
