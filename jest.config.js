const moduleNameMapper = {
  '^@/(.*)$': '<rootDir>/apps/mobile/src/$1',
  // The Node build of axios opens real sockets; Jest has no XMLHttpRequest.
  '^axios$': require.resolve('axios'),
};

function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/apps/mobile', '<rootDir>/dev', '<rootDir>/e2e'],
    testMatch: ['**/*.test.{ts,tsx}'],
    transform: { '\\.mjs$': 'babel-jest' },
    resolver: 'react-native-worklets/jest/resolver',
    moduleNameMapper,
    transformIgnorePatterns: [
      '/node_modules/(?!(@?react-native|@?expo|@?tamagui|standard-navigation|@shopify/flash-list))',
      '/node_modules/@react-native/babel-preset/',
    ],
    globalSetup: '<rootDir>/e2e/support/globalSetup.ts',
    setupFilesAfterEnv: ['<rootDir>/e2e/support/setup.ts'],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createPlatformProject),
  testTimeout: 180_000,
  workerIdleMemoryLimit: '2GB',
};
