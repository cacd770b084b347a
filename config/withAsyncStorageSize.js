const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/** Config plugin that raises Android's AsyncStorage cap from its default of 6 MB. */
module.exports = function withAsyncStorageSize(appConfig, { sizeMb }) {
  return withGradleProperties(appConfig, (config) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      config.modResults,
      'AsyncStorage_db_size_in_MB',
      String(sizeMb),
    );
    return config;
  });
};
