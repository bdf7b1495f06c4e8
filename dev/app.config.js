const { expo } = require('../app.json');

// Expo has no entry-file option, so dev/ is a project root of its own. Paths resolve from dev/.
module.exports = {
  name: expo.name,
  slug: expo.slug,
  version: expo.version,
  orientation: expo.orientation,
  userInterfaceStyle: expo.userInterfaceStyle,
  platforms: [...expo.platforms, 'web'],
  icon: '../assets/icon.png',
  ios: { supportsTablet: expo.ios.supportsTablet },
  web: { favicon: '../assets/icon.png' },
};
