const createProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/test'],
  setupFiles: [
    '<rootDir>/test/support/hermes.ts',
    'react-native-gesture-handler/jestSetup',
    '<rootDir>/test/support/nativeModules.ts',
  ],
  setupFilesAfterEnv: ['<rootDir>/test/support/eachTest.ts'],
  // Reading the body of a `Response` depends on these.
  fakeTimers: { doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] },
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  transformIgnorePatterns: [
    '/node_modules/(?!(@?react-native|@?expo|@react-navigation|standard-navigation|@gorhom))',
    '/node_modules/@react-native/babel-preset/',
  ],
});

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  // On two cores, the default is one worker.
  maxWorkers: 2,
  // With an empty cache, React Native itself is transformed during the first test.
  testTimeout: 120_000,
};
