const path = require('node:path');

const ROOT_DIRECTORY = path.join(module.path, '..');

/** The key under which jest-expo registers Babel. */
const SCRIPT_PATTERN = '\\.[jt]sx?$';

/** Name prefixes of the packages that are published as ES modules, TypeScript or Flow. */
const UNTRANSPILED_PACKAGES = [
  '@expo',
  '@formatjs',
  '@hookform',
  '@iconify',
  '@lingui',
  '@noble',
  '@react-native',
  '@react-navigation',
  '@tanstack',
  'expo',
  'lucide-react-native',
  'react-native',
  'sonner-native',
  'standard-navigation',
];

function createProject(platform) {
  const preset = `jest-expo/${platform}`;
  const [transformer, presetOptions] = require(`${preset}/jest-preset`).transform[SCRIPT_PATTERN];
  const babelOptions = {
    ...presetOptions,
    configFile: require.resolve('./babel.config.js'),
    // Metro implements `import()` itself, so Expo's preset leaves it in place.
    plugins: ['@babel/plugin-transform-dynamic-import'],
  };

  return {
    displayName: platform,
    preset,
    rootDir: ROOT_DIRECTORY,
    roots: ['<rootDir>/app/src', '<rootDir>/test/phone'],
    testMatch: ['**/*.test.{ts,tsx}'],
    setupFilesAfterEnv: ['<rootDir>/test/phone/setup.ts'],
    clearMocks: true,
    transform: {
      [SCRIPT_PATTERN]: [transformer, babelOptions],
      '\\.mjs$': [transformer, babelOptions],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  // Above `asyncUtilTimeout` in the setup file, so that a failing query prints its own error.
  testTimeout: 300_000,
};
