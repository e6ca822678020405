const {AndroidConfig, withGradleProperties} = require('expo/config-plugins');

/** AsyncStorage holds 6 MB on Android unless told otherwise: too little for many circles. */
module.exports = config =>
  withGradleProperties(config, mod => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      'AsyncStorage_db_size_in_MB',
      '200',
    );
    return mod;
  });
