const path = require('path');

const { palettes, fonts, typeScale } = require('./src/theme/tokens.json');

const toKebabCase = name =>
  name.replace(/[A-Z]/g, letter => `-${letter.toLowerCase()}`);
const mapEntries = (object, mapEntry) =>
  Object.fromEntries(Object.entries(object).map(mapEntry));
const toVariables = palette =>
  mapEntries(palette, ([name, color]) => [`--${toKebabCase(name)}`, color]);

module.exports = {
  content: ['src', 'dev', 'stories', 'testing'].map(directory =>
    path.join(__dirname, directory, '**/*.{js,jsx}')
  ),
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // Each weight is its own font family, so `font-semibold` selects a family.
  corePlugins: { fontWeight: false },
  theme: {
    colors: {
      transparent: 'transparent',
      white: '#FFFFFF',
      ...mapEntries(palettes.light, ([name]) => [
        toKebabCase(name),
        `var(--${toKebabCase(name)})`
      ])
    },
    fontSize: mapEntries(typeScale, ([name, { size, lineHeight }]) => [
      name,
      [`${size}px`, `${lineHeight}px`]
    ]),
    extend: {
      fontFamily: mapEntries(fonts, ([weight, family]) => [
        weight,
        [family, 'sans-serif']
      ]),
      borderRadius: { card: '12px', control: '8px' }
    }
  },
  plugins: [
    ({ addBase }) =>
      addBase({
        ':root': toVariables(palettes.light),
        '.dark:root': toVariables(palettes.dark)
      })
  ]
};
