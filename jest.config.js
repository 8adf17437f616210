const path = require('node:path');

// Lusaka is ahead of UTC, so a date that passes through UTC lands on the wrong day and fails a test.
process.env.TZ = 'Africa/Lusaka';

const MOBILE_DIRECTORY = path.join(__dirname, 'mobile');
const LOGIC_SNAPSHOT_PATTERN = '\\.test\\.ts\\.snap$';

/** Name prefixes of the packages that ship ES modules, JSX or Flow and need Babel. */
const TRANSFORMED_PACKAGES = [
  '@expo',
  '@react-native',
  '@react-navigation',
  '@reduxjs',
  '@shopify/flash-list',
  'expo',
  'immer',
  'marked',
  'nanoid',
  'react-native',
  'react-redux',
  'standard-navigation',
];

const transformIgnorePatterns = [
  `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
  '/node_modules/react-native-reanimated/plugin/',
  '/node_modules/@react-native/babel-preset/',
];

/** Runs the component tests (*.test.tsx) under the jest-expo preset of `platform`. */
function createPlatformProject(platform) {
  return {
    displayName: platform,
    rootDir: MOBILE_DIRECTORY,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/**/*.test.tsx'],
    // These snapshots belong to the logic project; `jest -u` would delete them as obsolete.
    modulePathIgnorePatterns: [LOGIC_SNAPSHOT_PATTERN],
    resolver: 'react-native-worklets/jest/resolver.js',
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns,
    setupFiles: [
      '<rootDir>/test-support/native-runtime.ts',
      'react-native-gesture-handler/jestSetup.js',
    ],
    // A real timer would update the app outside `act`, at a time that depends on the machine's load.
    fakeTimers: { enableGlobally: true },
    setupFilesAfterEnv: ['<rootDir>/jest.setup.js'],
  };
}

/** Runs the tests that import no React Native module (*.test.ts) once, in plain Node. */
const logicProject = {
  displayName: 'logic',
  roots: ['<rootDir>/mobile', '<rootDir>/dev'],
  testMatch: ['**/*.test.ts', '!**/dev/release/**'],
  transform: {
    '\\.m?[jt]sx?$': ['babel-jest', { configFile: path.join(MOBILE_DIRECTORY, 'babel.config.js') }],
  },
  transformIgnorePatterns,
};

/** Runs `expo prebuild` and `expo export`, which take minutes. */
const releaseProject = {
  ...logicProject,
  displayName: 'release',
  testMatch: ['**/dev/release/*.test.ts'],
};

module.exports = {
  projects: [
    logicProject,
    createPlatformProject('android'),
    createPlatformProject('ios'),
    releaseProject,
  ],
  // The first render of a suite includes the lazy Babel transform of React Native.
  testTimeout: 120_000,
};
