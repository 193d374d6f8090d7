const nodePreset = ['@babel/preset-env', {targets: {node: 'current'}}];
const nodeBabelOptions = {
  configFile: false,
  presets: [nodePreset, '@babel/preset-typescript'],
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'node',
      testMatch: ['<rootDir>/test/**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/test/native/'],
      transform: {'\\.[jt]s$': ['babel-jest', nodeBabelOptions]},
      moduleNameMapper: {
        '^node-pg-migrate$': '<rootDir>/test/support/node-pg-migrate.js',
      },
      setupFiles: ['<rootDir>/test/support/seed-properties.ts'],
    },
    {
      displayName: 'native',
      preset: '@react-native/jest-preset',
      testMatch: ['<rootDir>/test/native/**/*.test.{ts,tsx}'],
      // React Native's preset leaves `import()` to Metro; `nodePreset` compiles it to `require`.
      transform: {
        '^(?!.*node_modules).+\\.tsx?$': [
          'babel-jest',
          {presets: [nodePreset]},
        ],
      },
      // These libraries are published as ES modules or TypeScript.
      transformIgnorePatterns: [
        'node_modules/(?!(@[^/]+/|@)?react-(native|navigation))',
      ],
    },
  ],
};
