import '../global.css';

import { configure } from 'storybook/test';

import { useAppFonts } from '../src/theme/useAppFonts';

// A `play` function waits for the fonts and the first replies, which can exceed the default 1 s.
configure({ asyncUtilTimeout: 15_000 });

const Viewport = ({ children }) =>
  useAppFonts() && (
    <div data-testid="story" style={{ display: 'flex', height: '100vh' }}>
      {children}
    </div>
  );

export default {
  parameters: { layout: 'fullscreen' },
  decorators: [
    Story => (
      <Viewport>
        <Story />
      </Viewport>
    )
  ]
};
