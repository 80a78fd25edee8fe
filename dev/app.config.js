const { expo } = require("../apps/mobile/app.json");

/** The app's config, with its relative paths resolved from this directory. */
const config = JSON.parse(JSON.stringify(expo).replaceAll('"./', '"../apps/mobile/'));

module.exports = {
  ...config,
  // A development build needs the INTERNET permission to reach Metro.
  android: { ...config.android, blockedPermissions: [] },
  experiments: { ...config.experiments, typedRoutes: false },
};
