import Svg, { Path, Rect } from 'react-native-svg';

import logo from '../theme/logo.json';
import tokens from '../theme/tokens.json';

const { primary, onPrimary } = tokens.palettes.light;

export const Logo = ({ size = 56 }) => (
  <Svg
    aria-hidden
    width={size}
    height={size}
    viewBox={`0 0 ${logo.size} ${logo.size}`}
  >
    <Rect
      width={logo.size}
      height={logo.size}
      rx={logo.cornerRadius}
      fill={primary}
    />
    <Path
      d={logo.path}
      fill="none"
      stroke={onPrimary}
      strokeWidth={logo.strokeWidth}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  </Svg>
);
