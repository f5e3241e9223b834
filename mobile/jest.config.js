const { availableParallelism } = require('node:os');

// Each worker's server can open about 20 connections, and PostgreSQL allows 100 by default.
const MAX_WORKER_COUNT = 4;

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
  // Tests often wait for their server, and Jest's default on two cores is one worker.
  maxWorkers: Math.min(availableParallelism() + 1, MAX_WORKER_COUNT),
};
