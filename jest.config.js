const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  '@noble',
  '@scure',
];

function createProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    setupFilesAfterEnv: ['<rootDir>/jest.setup.js'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
    modulePathIgnorePatterns: ['<rootDir>/(server|build|dist|dev/data|test-results)/'],
    transformIgnorePatterns: [
      `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

const ALL_TESTS = '<rootDir>/__tests__/**/*.test.ts?(x)';
// These directories import no native module, so a second preset would repeat identical work.
const PLATFORM_INDEPENDENT_TESTS = '**/__tests__/(lib|dev|config)/**';

module.exports = {
  projects: [
    createProject('android', [ALL_TESTS]),
    createProject('ios', [ALL_TESTS, `!${PLATFORM_INDEPENDENT_TESTS}`]),
  ],
  // The first test of a file that renders routes also transforms them when the cache is cold.
  testTimeout: 60_000,
};
