const {light, dark, fixed} = require('./src/constants/colors.json');

const toVariables = palette =>
  Object.fromEntries(
    Object.entries(palette).map(([name, value]) => [`--${name}`, value]),
  );

const variableColors = Object.fromEntries(
  Object.keys(light).map(name => [name, `var(--${name})`]),
);

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./App.tsx', './src/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  darkMode: 'media',
  theme: {
    colors: {transparent: 'transparent', ...variableColors, ...fixed},
    fontFamily: {
      poppins: 'Poppins-Regular',
      'poppins-medium': 'Poppins-Medium',
      'poppins-semibold': 'Poppins-SemiBold',
      'poppins-bold': 'Poppins-Bold',
    },
    fontSize: {
      display: ['28px', '36px'],
      title: ['22px', '28px'],
      heading: ['17px', '24px'],
      body: ['15px', '22px'],
      caption: ['13px', '18px'],
      badge: ['12px', '16px'],
      // No line height: iOS misaligns a single-line TextInput that has one.
      input: '15px',
    },
    extend: {
      borderRadius: {field: '16px', card: '24px', hero: '28px', header: '32px'},
      spacing: {13: '52px'},
    },
  },
  plugins: [
    ({addBase}) =>
      addBase({
        ':root': toVariables(light),
        '@media (prefers-color-scheme: dark)': {':root': toVariables(dark)},
      }),
  ],
};
