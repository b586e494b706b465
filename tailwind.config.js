const { colors, fontFamilies, fontSizes, layout } = require('./src/constants/theme');

function convertToKebabCase(name) {
  return name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
}

function mapTokens(tokens, convertValue, prefix = '') {
  return Object.fromEntries(
    Object.entries(tokens).map(([name, value]) => [
      prefix + convertToKebabCase(name),
      convertValue(value),
    ]),
  );
}

const convertToPixels = (points) => `${points}px`;

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: {
    relative: true,
    files: ['./App.tsx', './src/**/*.{ts,tsx}', './dev/**/*.tsx', '!./dev/node_modules/**'],
  },
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: { transparent: 'transparent', ...mapTokens(colors, String) },
    // The prefix keeps the size `text-size-body` apart from the colour `text-body`.
    fontSize: mapTokens(fontSizes, convertToPixels, 'size-'),
    extend: {
      fontFamily: mapTokens(fontFamilies, (family) => [family]),
      spacing: mapTokens(
        { gutter: layout.gutter, grid: layout.gridGap, touch: layout.touchTarget },
        convertToPixels,
      ),
      maxWidth: { readable: convertToPixels(layout.readableWidth) },
    },
  },
};
