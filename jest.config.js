const moduleNameMapper = { '^@/(.*)$': '<rootDir>/src/$1' };

// These packages ship ES modules or Flow only, so Jest must transform them.
const esmPackages = ['@noble', '@scure', '@zip.js', 'nanoevents'];
const reactNativePackages = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  '@expo',
  'expo',
];

/** Runs `*.test.tsx` under the Jest preset of `platform`. */
function createAppProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/{src,test}/**/*.test.tsx'],
    resolver: 'react-native-worklets/jest/resolver',
    moduleNameMapper,
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      'react-native-unistyles/mocks',
      '@shopify/flash-list/jestSetup',
    ],
    setupFilesAfterEnv: ['<rootDir>/test/helpers/setup-app-tests.ts'],
    transformIgnorePatterns: [`/node_modules/(?!${[...esmPackages, ...reactNativePackages].join('|')})`],
  };
}

module.exports = {
  testTimeout: 120_000,
  // The default leaves one core idle, which doubles the run time on two cores.
  maxWorkers: '100%',
  // A worker retains the React Native modules of each test file that it has run.
  workerIdleMemoryLimit: '1GB',
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/{src,dev,test}/**/*.test.ts'],
      moduleNameMapper,
      transform: { '\\.[jt]s$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
      transformIgnorePatterns: [`/node_modules/(?!${esmPackages.join('|')})`],
    },
    createAppProject('ios'),
    createAppProject('android'),
  ],
};
