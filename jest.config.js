const sharedConfig = {
  moduleNameMapper: {'^@/(.*)$': '<rootDir>/src/$1'},
  modulePathIgnorePatterns: ['<rootDir>/.cache/', '<rootDir>/dist/', '/functions/dist/'],
  setupFiles: ['<rootDir>/dev/testing/setUpHttp.js'],
};

const ESM_ONLY_PACKAGES =
  'p-timeout|stemmer|@audio|opus-decoder|@wasm-audio-decoders|simple-yenc|@eshaz|@mediabunny';
const REACT_NATIVE_PACKAGES =
  'react-native|@react-native|expo|@expo|@shopify/flash-list|standard-navigation';

function createPhoneProject(platform) {
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/**/*.test.tsx'],
    resolver: '<rootDir>/dev/testing/phoneResolver.js',
    transform: {'\\.tsv$': '@react-native/jest-preset/jest/assetFileTransformer.js'},
    transformIgnorePatterns: [`/node_modules/(?!(${REACT_NATIVE_PACKAGES}|${ESM_ONLY_PACKAGES}))`],
    setupFilesAfterEnv: ['<rootDir>/dev/testing/setUpPhoneTests.ts'],
  };
}

module.exports = {
  testTimeout: 120_000,
  // The default leaves one core idle, which on two cores is half.
  maxWorkers: '100%',
  workerIdleMemoryLimit: '2GB',
  projects: [
    {
      ...sharedConfig,
      displayName: 'node',
      testEnvironment: 'node',
      // Global lookups are slow in Jest's sandbox, and Drizzle makes several per SQL fragment.
      sandboxInjectedGlobals: ['Object', 'Array', 'Symbol'],
      testMatch: ['<rootDir>/**/*.test.ts'],
      resolver: '<rootDir>/dev/testing/nodeResolver.js',
      transform: {'\\.m?[jt]sx?$': '<rootDir>/dev/testing/esbuildTransformer.js'},
      transformIgnorePatterns: [`/node_modules/(?!(${ESM_ONLY_PACKAGES})/)`],
    },
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
