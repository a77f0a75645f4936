import { View } from 'react-native';

import { Text } from './Text';
import tokens from '../theme/tokens.json';

const { backgrounds, text: textColor } = tokens.avatar;

const getInitials = name =>
  name
    .trim()
    .split(/\s+/)
    .slice(0, 2)
    .map(word => [...word][0])
    .join('')
    .toUpperCase();

// With this multiplier, BTC, ETH, SOL, HYPE, XRP and DOGE get six different colours.
const HASH_MULTIPLIER = 116;

const getBackground = name => {
  const hash = [...name].reduce(
    (sum, character) =>
      (sum * HASH_MULTIPLIER + character.codePointAt(0)) % 9973,
    0
  );
  return backgrounds[hash % backgrounds.length];
};

export const Avatar = ({ name, initials = getInitials(name), size = 40 }) => (
  <View
    aria-hidden
    className="items-center justify-center rounded-full"
    style={{ width: size, height: size, backgroundColor: getBackground(name) }}
  >
    <Text
      weight="semibold"
      allowFontScaling={false}
      style={{
        color: textColor,
        fontSize: size * 0.37,
        lineHeight: size * 0.5
      }}
    >
      {initials}
    </Text>
  </View>
);
