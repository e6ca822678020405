const js = require('@eslint/js');
const expo = require('eslint-config-expo/flat');
const {defineConfig, globalIgnores} = require('eslint/config');
const globals = require('globals');

const forbid = (group, message) => ({
  'no-restricted-imports': ['error', {patterns: [{group, message}]}],
});

module.exports = defineConfig([
  globalIgnores(['dist', 'data', 'test-output', '.expo', 'android', 'ios']),
  js.configs.recommended,
  expo,
  {
    rules: {
      'no-unused-vars': ['error', {ignoreRestSiblings: true}],
      'import/no-named-as-default-member': 'off',
      'import/no-named-as-default': 'off',
    },
  },
  {
    files: ['server/**', 'scripts/**', 'tests/**', 'bench/**', '*.config.js'],
    languageOptions: {globals: globals.node},
  },
  {files: ['tests/**'], languageOptions: {globals: globals.jest}},
  {
    files: ['domain/**'],
    rules: forbid(
      ['react*', 'expo*', 'express', 'node:*', '**/src/**', '**/server/**'],
      'The rules depend on no platform.',
    ),
  },
  {
    files: [
      'src/services/practiceBox/{hardware,firmware,commands,compartment,framing}.js',
    ],
    rules: forbid(
      ['**/domain/**'],
      'The stand-in must be able to disagree with the app.',
    ),
  },
]);
