const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'expo',
  '@expo',
  'nativewind',
  '@gorhom',
  '@shopify/flash-list',
  'toastify-react-native',
  'gifted-charts-core',
  'three',
  'meshoptimizer',
];

const sharedConfig = {
  moduleNameMapper: { '\\.css$': '<rootDir>/test/empty-module.js', '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/output/', '<rootDir>/dist/', '<rootDir>/dev/dist/'],
  transformIgnorePatterns: [`/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`],
};

const createNativeProject = (platform) => ({
  ...sharedConfig,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/**/*.test.tsx'],
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
});

module.exports = {
  // The first test of a file also pays for transforming the app when the cache is cold.
  testTimeout: 120_000,
  workerIdleMemoryLimit: '2GB',
  projects: [
    {
      ...sharedConfig,
      displayName: 'unit',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/**/*.test.ts'],
      transform: {
        '\\.[jt]sx?$': ['babel-jest', { configFile: false, presets: ['babel-preset-expo'] }],
        '\\.(webp|png|wav)$': 'jest-expo/src/preset/assetFileTransformer.js',
      },
    },
    createNativeProject('ios'),
    createNativeProject('android'),
  ],
};
