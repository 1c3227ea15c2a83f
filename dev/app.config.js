const { expo } = require('../app.json');

module.exports = {
  name: expo.name,
  slug: expo.slug,
  scheme: expo.scheme,
  version: expo.version,
  orientation: expo.orientation,
  userInterfaceStyle: expo.userInterfaceStyle,
  platforms: [...expo.platforms, 'web'],
  android: { package: expo.android.package },
  web: { favicon: require.resolve('../assets/images/icon.png') },
  extra: { apiPort: process.env.PORT ?? '8080' },
};
