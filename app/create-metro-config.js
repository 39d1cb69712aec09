const { getDefaultConfig } = require('expo/metro-config');

/**
 * A release build inlines EXPO_PUBLIC_SERVER_URL, but Metro's cache key omits it. Adding it to
 * `cacheVersion` keeps a build from reusing the address of the previous one.
 */
function createMetroConfig(projectDirectory) {
  const config = getDefaultConfig(projectDirectory);
  const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL ?? '';
  return { ...config, cacheVersion: `${config.cacheVersion}${serverUrl}` };
}

module.exports = { createMetroConfig };
