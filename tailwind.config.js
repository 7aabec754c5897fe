const path = require('node:path');

const { getColorVariableName, STANDARD_PALETTE } = require('./src/theme/palette');

// Each color is a CSS variable, so ThemeScope can switch the palette at run time.
const colors = Object.fromEntries(
  Object.keys(STANDARD_PALETTE).map((token) => {
    const variableName = getColorVariableName(token);
    return [variableName.replace('--color-', ''), `rgb(var(${variableName}) / <alpha-value>)`];
  }),
);

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['app', 'src'].map((directory) => path.join(__dirname, directory, '**/*.tsx')),
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: { ...colors, transparent: 'transparent' },
    extend: { borderRadius: { control: '8px', card: '12px', sheet: '20px' } },
  },
};
