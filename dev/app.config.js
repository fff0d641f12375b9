const { expo } = require('../app.json');

// The other keys configure native builds, which are made from the repository's root.
const { name, slug, version, scheme, userInterfaceStyle, experiments, extra, ios, android } = expo;

module.exports = {
  name,
  slug,
  version,
  scheme,
  userInterfaceStyle,
  experiments,
  extra,
  platforms: ['ios', 'android', 'web'],
  ios: { bundleIdentifier: ios.bundleIdentifier },
  android: { package: android.package },
  web: { output: 'single', favicon: '../assets/app/favicon.png' },
};
