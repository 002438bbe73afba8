const {expo} = require('../app.json');

// This project only serves JavaScript, to Expo Go or a browser; native builds use the root config.
module.exports = {
  name: 'Hitherto Dev',
  slug: 'hitherto-dev',
  version: expo.version,
  scheme: expo.scheme,
  userInterfaceStyle: expo.userInterfaceStyle,
  platforms: ['ios', 'android', 'web'],
  web: {output: 'single'},
  extra: {router: {sitemap: false}},
};
