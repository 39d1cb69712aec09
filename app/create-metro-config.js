const { getDefaultConfig } = require('expo/metro-config');

/** With `inlineRequires`, a module is evaluated when it is first used and not at launch. */
async function getTransformOptions() {
  return { transform: { experimentalImportSupport: true, inlineRequires: true } };
}

/**
 * A release build inlines EXPO_PUBLIC_SERVER_URL, but Metro's cache key omits it. Adding it to
 * `cacheVersion` keeps a build from reusing the address of the previous one.
 */
function createMetroConfig(projectDirectory) {
  const config = getDefaultConfig(projectDirectory);
  const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL ?? '';
  return {
    ...config,
    cacheVersion: `${config.cacheVersion}${serverUrl}`,
    transformer: { ...config.transformer, getTransformOptions },
  };
}

module.exports = { createMetroConfig };
