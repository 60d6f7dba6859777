const { colors, radii, sizes } = require('@cobbletale/brand/tokens.json');

/** @param {Record<string, number>} lengths */
function toPixels(lengths) {
  return Object.fromEntries(Object.entries(lengths).map(([name, length]) => [name, `${length}px`]));
}

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: { relative: true, files: ['./app/**/*.tsx', './src/**/*.{ts,tsx}'] },
  darkMode: 'class',
  presets: [require('nativewind/preset')],
  theme: { extend: { colors, spacing: toPixels(sizes), borderRadius: toPixels(radii) } },
};
