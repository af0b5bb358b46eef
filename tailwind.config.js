const { colors, radii, sizes } = require('./src/theme/tokens');

const toPixels = (values) =>
  Object.fromEntries(Object.entries(values).map(([name, value]) => [name, `${value}px`]));

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: { relative: true, files: ['./src/**/*.{ts,tsx}'] },
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors,
    extend: { borderRadius: toPixels(radii), spacing: toPixels(sizes) },
  },
};
