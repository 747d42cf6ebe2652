const { expo } = require('../app.json');

module.exports = {
  name: expo.name,
  slug: `${expo.slug}-dev`,
  version: expo.version,
  platforms: [...expo.platforms, 'web'],
  orientation: expo.orientation,
  userInterfaceStyle: expo.userInterfaceStyle,
  ios: { supportsTablet: expo.ios.supportsTablet },
  web: { favicon: '../assets/splash-icon.png' },
  experiments: expo.experiments,
};
