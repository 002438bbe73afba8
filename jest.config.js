const moduleNameMapper = {'^@/(.*)$': '<rootDir>/src/$1'};
const modulePathIgnorePatterns = ['<rootDir>/.cache/', '<rootDir>/dist/', '/functions/dist/'];

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/**/*.test.ts'],
      transform: {'\\.m?[jt]sx?$': '<rootDir>/dev/testing/esbuildTransformer.js'},
      transformIgnorePatterns: ['/node_modules/(?!(p-timeout|p-limit|yocto-queue|stemmer|@audio|opus-decoder|@wasm-audio-decoders|simple-yenc|@eshaz)/)'],
      moduleNameMapper,
      modulePathIgnorePatterns,
    },
  ],
};
