// Classes are for layout only. Colours come from src/theme.
module.exports = {
  darkMode: 'class',
  content: ['./App.js', './src/**/*.js'],
  presets: [require('nativewind/preset')],
};
