// This project only serves JavaScript. The native projects are generated from the root config.
module.exports = {
  name: 'Barefoot',
  slug: 'barefoot',
  scheme: 'barefoot',
  version: require('../package.json').version,
  platforms: ['ios', 'android', 'web'],
  userInterfaceStyle: 'automatic',
  experiments: { reactCompiler: true },
  web: { favicon: '../assets/icon.png' },
};
