const expoPreset = require('jest-expo/jest-preset');

const SOURCE_PATTERN = '\\.[jt]sx?$';
const [, expoBabelOptions] = expoPreset.transform[SOURCE_PATTERN];
const pathAlias = { '^@/(.*)$': '<rootDir>/$1' };
// @exodus/bytes is published only as ES modules, so Babel must transform it too.
const transformIgnorePatterns = expoPreset.transformIgnorePatterns.map((pattern) =>
  pattern.replace('(?!(', '(?!(@exodus/bytes|'),
);

module.exports = {
  // A cold transform cache takes up to a minute in the first screen test.
  testTimeout: 120000,
  // A worker would grow past 2 GB, and then need more than the 500 ms that Jest allows for its exit.
  workerIdleMemoryLimit: '600MB',
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/test/**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/test/services/device/'],
      moduleNameMapper: pathAlias,
      transformIgnorePatterns,
      transform: { [SOURCE_PATTERN]: ['babel-jest', expoBabelOptions] },
    },
    {
      displayName: 'react-native',
      preset: 'jest-expo',
      testMatch: ['<rootDir>/test/**/*.test.tsx', '<rootDir>/test/services/device/*.test.ts'],
      moduleNameMapper: pathAlias,
      transformIgnorePatterns,
      resolver: 'react-native-worklets/jest/resolver',
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: ['<rootDir>/test/setup/mockNativeModules.js'],
      transform: {
        '/test/.+\\.[jt]sx?$': ['babel-jest', expoBabelOptions],
        [SOURCE_PATTERN]: [
          'babel-jest',
          {
            ...expoBabelOptions,
            // Metro compiles the components with React Compiler, so the tests do too.
            caller: { ...expoBabelOptions.caller, supportsReactCompiler: true },
          },
        ],
      },
    },
  ],
};
