import { useState } from 'react';

import { createHarness } from './harness';
import { errorReply } from './mockApi';

export { errorReply, networkErrorReply, pendingReply } from './mockApi';

export const serverErrorReply = errorReply(
  500,
  'Something went wrong on our side.'
);

const HarnessedScreen = ({ Component, options }) => {
  const [{ element }] = useState(() => createHarness(Component, options));
  return element;
};

/** Builds a story from the options of `createHarness`, plus Storybook's `play`. */
export const createStory = (Component, { play, ...options } = {}) => ({
  render: () => <HarnessedScreen Component={Component} options={options} />,
  play
});

/** A `play` function that presses the button with this accessible name. */
export const pressButton =
  name =>
  async ({ canvas, userEvent }) =>
    userEvent.click(await canvas.findByRole('button', { name }));
