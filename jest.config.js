const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const [untransformedPackages, ...otherIgnorePatterns] = transformIgnorePatterns;

function createProject(platform) {
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    roots: ['<rootDir>/src', '<rootDir>/test'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1', '^@test/(.*)$': '<rootDir>/test/$1' },
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/mockNativeModules.ts'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    // d3 publishes ES modules only, as .mjs files.
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [
      untransformedPackages.replace('(?!(', '(?!(d3-|internmap|'),
      ...otherIgnorePatterns,
    ],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  testTimeout: 60_000,
  maxWorkers: '100%',
};
