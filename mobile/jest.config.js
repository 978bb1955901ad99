const ESM_PACKAGES = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@reduxjs',
  '@shopify/flash-list',
  'flatbush',
  'flatqueue',
  'immer',
  'kdbush',
  'lineclip',
  'lucide-react-native',
  'react-redux',
  'supercluster',
  'uuid',
];
const babelTransform = ['babel-jest', { configFile: require.resolve('./babel.config.js') }];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/test', '<rootDir>/../common/test'],
  testMatch: ['**/*.test.ts?(x)'],
  setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
  transform: { '^.+\\.(js|ts|tsx)$': babelTransform, '\\.mjs$': babelTransform },
  transformIgnorePatterns: [`node_modules/(?!(${ESM_PACKAGES.join('|')})/)`],
  testTimeout: 60_000,
};
