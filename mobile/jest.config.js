function createProject(platform) {
  const { transformIgnorePatterns } = require(`jest-expo/${platform}/jest-preset`);
  const [untransformedPackages, ...otherPatterns] = transformIgnorePatterns;
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/tests/**/*.test.js'],
    resolver: '<rootDir>/tests/support/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/tests/native/index.js'],
    setupFilesAfterEnv: ['<rootDir>/tests/support/setup.js'],
    clearMocks: true,
    // supercluster and kdbush ship only as ES modules, and the sheet's worklets need compiling.
    transformIgnorePatterns: [
      untransformedPackages.replace('(?!(', '(?!(supercluster|kdbush|@gorhom|'),
      ...otherPatterns,
    ],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  testTimeout: 60_000,
  // Each worker has a server, and PostgreSQL allows 100 connections by default.
  maxWorkers: 2,
};
