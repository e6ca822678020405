const {getDefaultConfig} = require('expo/metro-config');
const {withNativeWind} = require('nativewind/metro');

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push('wasm');
if (process.env.CI) config.maxWorkers = 1;

module.exports = withNativeWind(config, {
  input: './global.css',
  // NativeWind's default of 14 would make every size smaller on a phone.
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
