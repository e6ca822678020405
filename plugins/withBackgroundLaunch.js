const {CodeGenerator, withAppDelegate} = require('expo/config-plugins');

// With scenes, React Native starts only when a window connects. iOS gives no
// window to an app that it launches for the box or for the background check.
// The window, when it comes, joins the JavaScript that is already running.
// A development build must first let its launcher choose a bundle.
const START = `#if !DEBUG
    factory.rootViewFactory.initializeReactHost(
      launchOptions: launchOptions,
      bundleConfiguration: factory.bundleConfiguration,
      devMenuConfiguration: factory.devMenuConfiguration ?? RCTDevMenuConfiguration.default())
#endif`;

/** Starts the app's JavaScript at every launch, with a window or without. */
module.exports = config =>
  withAppDelegate(config, mod => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      tag: 'background-launch',
      comment: '//',
      src: mod.modResults.contents,
      newSrc: START,
      anchor: /^\s*reactNativeFactory = factory$/,
      offset: 1,
    }).contents;
    return mod;
  });
