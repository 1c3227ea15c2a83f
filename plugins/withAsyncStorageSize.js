const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

// Android's default of 6 MB is less than five years of records.
const DATABASE_SIZE_MB = 200;

module.exports = function withAsyncStorageSize(config) {
  return withGradleProperties(config, (gradleConfig) => ({
    ...gradleConfig,
    modResults: AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(DATABASE_SIZE_MB),
    ),
  }));
};
