const { AndroidConfig, withGradleProperties } = require("expo/config-plugins");

/** AsyncStorage holds 6 MB on Android by default, about 6,000 history entries. */
const DATABASE_SIZE_MB = 256;

/** @type {import("expo/config-plugins").ConfigPlugin} */
module.exports = function withStorageSize(config) {
  return withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      "AsyncStorage_db_size_in_MB",
      String(DATABASE_SIZE_MB),
    );
    return gradleConfig;
  });
};
