// Classes are for layout only. Colours come from src/theme.
module.exports = {
  darkMode: 'class',
  content: ['./App.js', './src/**/*.js'],
  presets: [require('nativewind/preset')],
  // Or a browser works out 50 unused variables for every element that it styles.
  experimental: {optimizeUniversalDefaults: true},
};
