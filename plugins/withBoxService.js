const {AndroidConfig, withAndroidManifest} = require('expo/config-plugins');

/** Android 14 needs the foreground service's type declared in the manifest. */
module.exports = config =>
  withAndroidManifest(config, mod => {
    const app = AndroidConfig.Manifest.getMainApplicationOrThrow(
      mod.modResults,
    );
    const name = 'com.asterinet.react.bgactions.RNBackgroundActionsTask';
    app.service = [
      ...(app.service ?? []).filter(({$}) => $['android:name'] !== name),
      {
        $: {
          'android:name': name,
          'android:foregroundServiceType': 'connectedDevice',
        },
      },
    ];
    // ble-plx asks for location a second time, and Google Play refuses duplicates.
    delete mod.modResults.manifest['uses-permission-sdk-23'];
    return mod;
  });
