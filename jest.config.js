const iosPreset = require('jest-expo/ios/jest-preset');

const ESM_PACKAGES = [
  '@reduxjs/toolkit',
  '@shopify/flash-list',
  'cheap-ruler',
  'immer',
  'lucide-react-native',
  'react-redux',
];

/** Returns the Jest project that runs `testMatch` under jest-expo's preset for `platform`. */
function createProject(platform, testMatch) {
  const [nodeModulesPattern, ...otherPatterns] = iosPreset.transformIgnorePatterns;
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/test'],
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      '^@assets/(.*)$': '<rootDir>/assets/$1',
      '^@test/(.*)$': '<rootDir>/test/$1',
    },
    transform: { '\\.mjs$': iosPreset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      nodeModulesPattern.replace('(?!(', `(?!(${ESM_PACKAGES.join('|')}|`),
      ...otherPatterns,
    ],
  };
}

// Logic tests (.ts) run once. Component tests (.tsx) run on both platforms.
module.exports = {
  maxWorkers: 2,
  testTimeout: 60_000,
  projects: [createProject('ios', ['**/*.test.ts?(x)']), createProject('android', ['**/*.test.tsx'])],
};
