const { colors, radii } = require('./src/theme/tokens.ts');

const convertToKebabCase = (name) => name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: { relative: true, files: ['./App.tsx', './src/**/*.{ts,tsx}'] },
  presets: [require('nativewind/preset')],
  // The app is light only; the default, "media", would follow the system.
  darkMode: 'class',
  theme: {
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(Object.entries(colors).map(([name, value]) => [convertToKebabCase(name), value])),
    },
    extend: {
      borderColor: { card: colors.borderCard, control: colors.borderControl, field: colors.borderField },
      borderRadius: Object.fromEntries(Object.entries(radii).map(([name, radius]) => [name, `${radius}px`])),
    },
  },
};
