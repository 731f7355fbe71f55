const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/test'],
  setupFiles: [
    '<rootDir>/test/support/hermes.ts',
    'react-native-gesture-handler/jestSetup',
    '<rootDir>/test/support/nativeModules.ts',
  ],
  setupFilesAfterEnv: ['<rootDir>/test/support/eachTest.ts'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  transformIgnorePatterns: [
    '/node_modules/(?!(@?react-native|@?expo|@react-navigation|standard-navigation|@gorhom))',
    '/node_modules/@react-native/babel-preset/',
  ],
});

// A first run transforms React Native itself inside the first test.
module.exports = { projects: [project('ios'), project('android')], testTimeout: 120_000 };
