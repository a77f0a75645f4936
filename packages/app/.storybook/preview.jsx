import '../global.css';

import { configure } from 'storybook/test';

import { applyFontScale } from './fontScale';
import { listLayoutProblems } from './layoutProblems';
import { useAppFonts } from '../src/theme/useAppFonts';

// A `play` function waits for the fonts and the first replies, which can exceed the default 1 s.
configure({ asyncUtilTimeout: 15_000 });

const fontScale = new URLSearchParams(window.location.search).get('fontScale');
if (Number(fontScale) > 1) applyFontScale(Number(fontScale));

// The capture script calls it.
window.listLayoutProblems = listLayoutProblems;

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
