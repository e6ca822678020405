// Jest runs the code that only a phone would: the .native, .ios and .android files.
const project = platform => {
  const preset = `jest-expo/${platform}`;
  const {transform, transformIgnorePatterns} = require(`${preset}/jest-preset`);
  const alsoTransformed = [
    'p-timeout',
    'victory-native',
    '@shopify/react-native-skia',
    'd3-',
    'internmap',
    'its-fine',
    'nativewind',
    '@hookform',
    'temporal-',
  ];
  return {
    preset,
    testMatch: ['<rootDir>/tests/native/*.test.js'],
    setupFiles: ['<rootDir>/tests/native/setup.js'],
    moduleNameMapper: {'\\.css$': '<rootDir>/tests/native/fakes/stylesheet.js'},
    transform: {'\\.mjs$': transform['\\.[jt]sx?$']},
    transformIgnorePatterns: transformIgnorePatterns.map(pattern =>
      pattern.replace('(?!(', `(?!(${alsoTransformed.join('|')}|`),
    ),
  };
};

module.exports = {
  projects: ['android', 'ios'].map(project),
  // The app's test loads, and so compiles, all of the app.
  testTimeout: 400_000,
  ...(process.env.CI && {maxWorkers: 1}),
};
