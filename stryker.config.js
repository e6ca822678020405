// `npm run test:mutation`. It runs the tests that need no server, apart from the
// slow ones that draw random cases, so the score is the same each time.
module.exports = {
  mutate: ['domain/box/*.js', 'domain/doses/*.js', 'domain/medicines/*.js'],
  // Stryker's own parser plugins clash with those of the app's Babel preset.
  mutator: {plugins: []},
  testRunner: 'mocha',
  mochaOptions: {
    require: ['tests/domain/underMocha.cjs'],
    spec: [
      'tests/domain/!(time|limits|prescriptions|care|input|packets).test.js',
      'tests/phone/@(box|cases|otherPhones).test.js',
      'tests/domain/packets.test.js',
    ],
    grep: '^(?!opening and saving any|edits never rewrite|windows hold|the box joins|random bytes|a full box gets an alert once)',
  },
  ignorePatterns: [
    '/*',
    '!/domain',
    '!/scripts',
    '!/src',
    '!/tests',
    '!/package.json',
  ],
  tempDirName: 'test-output/stryker',
  incrementalFile: 'test-output/mutation-incremental.json',
  jsonReporter: {fileName: 'test-output/mutation.json'},
  reporters: ['progress', 'clear-text', 'json'],
  clearTextReporter: {reportTests: false},
  concurrency: 2,
  timeoutMS: 5000,
  thresholds: {high: 90, low: 90, break: 90},
};
