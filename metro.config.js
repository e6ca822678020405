const {getDefaultConfig} = require('expo/metro-config');
const {withNativeWind} = require('nativewind/metro');

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push('wasm');
// Expo's own way with imports calls a getter at each use of a constant. Babel's does not.
config.transformer.getTransformOptions = async () => ({
  transform: {experimentalImportSupport: false, inlineRequires: false},
});
if (process.env.CI) config.maxWorkers = 1;

module.exports = withNativeWind(config, {
  input: './global.css',
  // NativeWind's default of 14 would make every size smaller on a phone.
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
