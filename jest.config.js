const forNode = {
  configFile: false,
  presets: [
    ['@babel/preset-env', {targets: {node: 'current'}}],
    '@babel/preset-typescript',
  ],
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'node',
      testMatch: ['<rootDir>/test/**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/test/native/'],
      transform: {'\\.[jt]s$': ['babel-jest', forNode]},
      moduleNameMapper: {
        '^node-pg-migrate$': '<rootDir>/test/support/node-pg-migrate.js',
      },
      setupFiles: ['<rootDir>/test/support/seed-properties.ts'],
    },
    {
      displayName: 'native',
      preset: '@react-native/jest-preset',
      testMatch: ['<rootDir>/test/native/**/*.test.{ts,tsx}'],
      // The native libraries ship modules or TypeScript, as Metro takes them.
      transformIgnorePatterns: ['node_modules/(?!(@[^/]+/|@)?react-native)'],
    },
  ],
};
