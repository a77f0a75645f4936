import '../global.css';

import { useAppFonts } from '../src/theme/useAppFonts';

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
