const palette = require('./theme/palette.json');

const mapColors = (colors, createEntry) =>
  Object.fromEntries(
    Object.entries(colors).map(([name, value]) => createEntry(name, value)),
  );

const declareVariables = colors =>
  mapColors(colors, (name, value) => [`--color-${name}`, value]);

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: [
    './App.tsx',
    './{components,navigation,screens,theme}/**/*.{ts,tsx}',
    './dev/**/*.tsx',
  ],
  presets: [require('nativewind/preset')],
  theme: {
    extend: {
      colors: mapColors(palette.light, name => [name, `var(--color-${name})`]),
      borderRadius: { card: '20px', input: '14px' },
      spacing: { page: '20px', touch: '44px', input: '50px', button: '52px' },
    },
  },
  plugins: [
    ({ addBase }) =>
      addBase({
        ':root': declareVariables(palette.light),
        '@media (prefers-color-scheme: dark)': {
          ':root': declareVariables(palette.dark),
        },
      }),
  ],
};
