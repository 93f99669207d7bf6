const path = require('node:path');

const { expo } = require('../app.json');

/** Expo resolves a relative path from the project's directory, which here is dev/. */
function resolveAssetPath(_key, value) {
  const isAssetPath = typeof value === 'string' && value.startsWith('./assets/');
  return isAssetPath ? path.posix.join('..', value) : value;
}

const config = JSON.parse(JSON.stringify(expo), resolveAssetPath);

module.exports = {
  ...config,
  platforms: [...config.platforms, 'web'],
  web: { favicon: config.icon },
};
